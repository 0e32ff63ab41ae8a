import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { JoinWaitlist } from '@/components/waitlist/JoinWaitlist';
import { PlaceInLine } from '@/components/waitlist/PlaceInLine';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { openCheckout } from '@/hooks/floorplan/useContinue';
import { useEntry } from '@/hooks/waitlist/useWaitlist';

/** What to do while no table is chosen: finish a hold, wait in line, or take the best fit. */
export function NextStep({ floor }: { floor: BookingFloor }): ReactElement | null {
  const { venue, date, offers, own, best, partySize, largestTable } = floor;
  const entry = useEntry(venue.id, date);
  const hold = own.find((booking) => booking.status === 'held');
  if (offers.length === 0) return null;

  if (hold) {
    return (
      <Banner
        tone="success"
        icon="time-outline"
        title={hold.source === 'waitlist' ? 'A table came free' : 'Finish your booking'}
        message={`${tableTitle(hold.tableName)} is held for you.`}
        action={{ label: 'Checkout', onPress: () => openCheckout(hold.id) }}
      />
    );
  }
  if (entry) return <PlaceInLine entry={entry} />;
  if (best) {
    return (
      <RowGroup>
        <Row
          icon="star"
          label={`Best fit for ${formatCount(partySize, 'guest')}`}
          hint={`${best.table.name} · ${best.table.zone} · Seats ${best.table.capacity}`}
          value={formatMoney(best.minSpendCents, venue.currency)}
          onPress={() => floor.choose({ table: best.table.id })}
        />
      </RowGroup>
    );
  }
  if (partySize > largestTable) {
    return (
      <Banner
        tone="info"
        message={`The largest table here seats ${largestTable}. Split your party over two bookings.`}
      />
    );
  }

  const minimums = offers
    .filter(({ table }) => table.capacity >= partySize)
    .map((offer) => offer.minSpendCents);
  return (
    <Card className="gap-1 bg-raised">
      <Text role="heading" aria-level={2} variant="section">
        {`Sold out for ${formatCount(partySize, 'guest')}`}
      </Text>
      <Text variant="caption" className="pb-2">
        Plans change. If a table comes free, it is held for the first in line.
      </Text>
      <JoinWaitlist floor={floor} ceilingCents={Math.max(...minimums)} />
    </Card>
  );
}
