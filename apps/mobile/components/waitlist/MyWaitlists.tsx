import { formatDate } from '@banquette/core/shared/format';
import { formatPlace, formatWish } from '@banquette/core/waitlist/line';
import type { WaitlistEntry } from '@banquette/core/waitlist/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMyEntries, usePlace } from '@/hooks/waitlist/useWaitlist';
import { LeaveButton } from './LeaveButton';
import { PlaceBadge } from './PlaceBadge';

function EntryRow({ entry }: { entry: WaitlistEntry }): ReactElement {
  const { venueId, venue, date, partySize, currency } = entry;
  const place = usePlace(entry);
  return (
    <Row
      leading={<PlaceBadge place={place} />}
      label={venue.name}
      hint={`${formatDate(date)} · ${formatPlace(place)}\n${formatWish(entry, currency)}`}
      trailing={<LeaveButton entry={entry} />}
      onPress={() => router.push(`/book/${venueId}?date=${date}&party=${partySize}`)}
    />
  );
}

/** The lines that the guest is in. It draws nothing when there are none. */
export function MyWaitlists({ className }: { className?: string }): ReactElement | null {
  const entries = useMyEntries();
  if (entries.length === 0) return null;
  return (
    <RowGroup title="Waiting for a table" className={className}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}
