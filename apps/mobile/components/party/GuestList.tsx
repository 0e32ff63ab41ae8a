import type { Reservation } from '@banquette/core/booking/schema';
import { isPartyOpen } from '@banquette/core/party/invite';
import type { Guest } from '@banquette/core/party/schema';
import { shareOwedBy } from '@banquette/core/party/shares';
import { formatMoney } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useGuests } from '@/hooks/party/useGuests';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';
import { GuestRow } from './GuestRow';
import { GuestSheet } from './GuestSheet';
import { rsvpTag } from './rsvp-tag';

function shareLine(reservation: Reservation, guest: Guest): string | undefined {
  if (guest.paidCents > 0) return `Chipped in ${formatMoney(guest.paidCents, reservation.currency)}`;
  return shareOwedBy(reservation, guest) ? 'Has not chipped in yet' : undefined;
}

export function GuestList({ reservation }: { reservation: Reservation }): ReactElement {
  const { hostId, hostName, partyIds, partySize } = reservation;
  const { data: guests = [], isLoading, error } = useGuests(reservation.id);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const hosting = useUserId() === hostId;
  const open = isPartyOpen(reservation, useNow());
  const chosen = guests.find(({ userId }) => userId === chosenId);
  const friendCount = partyIds.length - 1;

  return (
    <Section
      title="Guest list"
      detail={open ? `${partyIds.length} of ${partySize} going` : undefined}
      className="gap-1"
    >
      <View>
        <GuestRow userId={hostId} name={hostName} tag={{ label: 'Host', tone: 'accent' }} />
        {guests.map((guest) => (
          <GuestRow
            key={guest.userId}
            userId={guest.userId}
            name={guest.name}
            detail={shareLine(reservation, guest)}
            tag={rsvpTag(guest)}
            onPress={hosting && open ? () => setChosenId(guest.userId) : undefined}
          />
        ))}
        {friendCount > 0 && isLoading && <SkeletonRows count={friendCount} />}
        {friendCount > 0 && error && <Text variant="caption">The rest of the list needs a connection.</Text>}
      </View>
      {chosen && <GuestSheet guest={chosen} onClose={() => setChosenId(null)} />}
    </Section>
  );
}
