import { formatPlace, formatWish } from '@banquette/core/waitlist/line';
import type { WaitlistEntry } from '@banquette/core/waitlist/schema';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { usePlace } from '@/hooks/waitlist/useWaitlist';
import { LeaveButton } from './LeaveButton';
import { PlaceBadge } from './PlaceBadge';

export function PlaceInLine({ entry }: { entry: WaitlistEntry }): ReactElement {
  const place = usePlace(entry);
  return (
    <RowGroup>
      <Row
        leading={<PlaceBadge place={place} />}
        label={formatPlace(place)}
        hint={formatWish(entry, entry.currency)}
        trailing={<LeaveButton entry={entry} />}
      />
      <Text variant="caption" className="px-4 py-3">
        When a table is yours, we tell you and hold it for 10 minutes.
      </Text>
    </RowGroup>
  );
}
