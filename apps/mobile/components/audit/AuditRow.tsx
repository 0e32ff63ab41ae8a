import type { AuditEntry } from '@banquette/core/audit/schema';
import { formatDateTime } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useNameOf } from '@/hooks/audit/useNameOf';
import { TOPICS } from './topics';

export function AuditRow({ entry, timeZone }: { entry: AuditEntry; timeZone: string }): ReactElement {
  const actor = useNameOf(entry.actorId) ?? 'Banquette';
  const subject = useNameOf(entry.subjectId);
  const { icon, tone } = TOPICS[entry.topic];

  return (
    <Card className="flex-row gap-3 rounded-input py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 justify-center gap-1 wide:flex-row wide:items-center wide:gap-6">
        <View className="gap-0.5 wide:flex-1">
          <Text variant="label">{subject ? `${entry.what}: ${subject}` : entry.what}</Text>
          {!!entry.why && <Text variant="caption">Reason: {entry.why}</Text>}
        </View>
        <View className="flex-row flex-wrap gap-x-2 wide:max-w-56 wide:flex-col wide:items-end">
          <Text variant="detail" tone="default">
            {actor}
          </Text>
          <Text variant="caption">{formatDateTime(entry.createdAt, timeZone)}</Text>
        </View>
      </View>
    </Card>
  );
}
