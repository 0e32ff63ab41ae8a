import { formatWhen } from '@banquette/core/nights/prices';
import { formatHours } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';

export function WeekdayCard({ day }: { day: number }): ReactElement {
  const hours = useOpsVenue().venue.hours.find((each) => each.day === day);
  return (
    <Card className="gap-1 p-5">
      <Text variant="eyebrow">{formatWhen(day)}</Text>
      <Text role="heading" aria-level={2} variant="heading">
        {hours ? formatHours(hours) : 'Usually closed'}
      </Text>
      <Text variant="caption">
        A price set here replaces the floorplan’s every week. A price for one night replaces both.
      </Text>
    </Card>
  );
}
