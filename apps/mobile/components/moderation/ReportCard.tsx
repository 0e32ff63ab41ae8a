import { venueIdOf } from '@banquette/core/contract/fields';
import type { Report } from '@banquette/core/moderation/schema';
import { formatAge } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showError } from '@/components/social/showError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useReported, useResolveReport } from '@/hooks/moderation/useReports';
import { useNow } from '@/hooks/shared/useNow';

const KINDS = {
  review: {
    name: 'Review',
    hide: 'Remove review',
    effect: 'It leaves the rating, and cannot be posted again.',
  },
  person: { name: 'Person', hide: 'Clear profile', effect: 'Their name and photo are removed.' },
  venue: { name: 'Venue', hide: 'Suspend venue', effect: 'Guests can no longer find or book it.' },
};

export function ReportCard({ report }: { report: Report }): ReactElement {
  const content = useReported(report);
  const resolve = useResolveReport();
  const now = useNow();
  const { name, hide, effect } = KINDS[report.kind];
  const page =
    report.kind === 'person' ? `/person/${report.targetId}` : `/venue/${venueIdOf(report.targetId)}`;

  async function decide(action: 'hide' | 'dismiss'): Promise<void> {
    const question = { title: `${hide}?`, message: effect, confirmLabel: hide, danger: true };
    if (action === 'hide' && !(await confirm(question))) return;
    await resolve.mutateAsync({ reportId: report.id, action }).catch(showError);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        <Tag label={name} tone="warning" icon="flag" />
        <Text variant="caption">{formatAge(report.createdAt, now)}</Text>
      </View>
      <Text variant="strong">{report.reason}</Text>
      {content === undefined ? (
        <Skeleton className="h-16 rounded-input" />
      ) : (
        <Row
          className="rounded-input bg-glass"
          label={content?.title ?? 'It has been deleted'}
          hint={content?.text}
          onPress={content ? () => router.push(page) : undefined}
        />
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button size="small" variant="secondary" label="Dismiss" onPress={() => decide('dismiss')} />
        {content && <Button size="small" variant="danger" label={hide} onPress={() => decide('hide')} />}
      </View>
    </Card>
  );
}
