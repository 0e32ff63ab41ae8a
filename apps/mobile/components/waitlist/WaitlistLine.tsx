import { formatAge } from '@banquette/core/shared/format';
import { formatWish } from '@banquette/core/waitlist/line';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/hooks/shared/useNow';
import { useLine } from '@/hooks/waitlist/useWaitlist';
import { PlaceBadge } from './PlaceBadge';

interface WaitlistLineProps {
  venueId: string;
  date: string;
  className?: string;
}

/** Who is waiting for a night, for the venue's team. It draws nothing when nobody is. */
export function WaitlistLine({ venueId, date, className }: WaitlistLineProps): ReactElement | null {
  const line = useLine(venueId, date);
  const now = useNow();
  if (line.length === 0) return null;
  return (
    <RowGroup title={`Waitlist · ${line.length}`} className={className}>
      {line.map((entry, index) => (
        <Row
          key={entry.id}
          leading={<PlaceBadge place={index + 1} />}
          label={entry.guestName}
          hint={formatWish(entry, entry.currency)}
          value={formatAge(entry.createdAt, now)}
        />
      ))}
    </RowGroup>
  );
}
