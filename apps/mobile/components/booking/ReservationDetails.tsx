import type { Reservation } from '@banquette/core/booking/schema';
import { allInEach } from '@banquette/core/orders/bill';
import { formatNightTime } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/shared/useNow';
import { keptUntil, refundTerm } from './wording';

export function ReservationDetails({ reservation }: { reservation: Reservation }): ReactElement {
  const { venue, venueId, date, arriveAt, partySize, currency, note } = reservation;
  const now = useNow();
  const ahead = reservation.status === 'confirmed';

  return (
    <Section title="Details">
      <RowGroup>
        <Row
          icon="time-outline"
          label={formatNightTime(date, arriveAt, venue.timeZone)}
          hint={ahead ? `${reservation.zone}. ${keptUntil(reservation)}` : reservation.zone}
        />
        <Row
          icon="location-outline"
          label={venue.name}
          hint={venue.address}
          onPress={() => router.push(`/venue/${venueId}`)}
        />
        {ahead && reservation.minSpendCents > 0 && (
          <Row
            icon="wine-outline"
            label={`From ${formatMoney(allInEach(reservation, partySize), currency)} each, all in`}
            hint="The minimum with any service and tax. The deposit counts toward it."
          />
        )}
        {ahead && reservation.depositHeldCents > 0 && (
          <Row icon="arrow-undo-outline" label="Deposit" hint={refundTerm(reservation, now)} />
        )}
        {!!note && <Row icon="chatbubble-outline" label="Note for the venue" hint={note} />}
      </RowGroup>
    </Section>
  );
}
