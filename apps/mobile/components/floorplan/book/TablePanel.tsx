import { isFree, type Offer } from '@banquette/core/floorplan/offers';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { allInEach } from '@banquette/core/orders/bill';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { useContinue } from '@/hooks/floorplan/useContinue';
import { ArrivalPicker } from './ArrivalPicker';
import { OtherTables } from './OtherTables';
import { TableHeading } from './TableHeading';

/** The chosen table: its terms and Continue, or else where to go from here. */
export function TablePanel({ floor, offer }: { floor: BookingFloor; offer: Offer }): ReactElement {
  const { venue, partySize, own } = floor;
  const { table, minSpendCents, depositCents } = offer;
  const next = useContinue(floor, offer);
  const [wasFree] = useState(isFree(offer));
  const money = (cents: number): string => formatMoney(cents, venue.currency);

  const booking = own.find(({ tableId, status }) => tableId === table.id && status !== 'held');
  if (booking) {
    return (
      <View className="gap-3">
        <TableHeading table={table} title={`${tableTitle(table.name)} is yours`} />
        <Button label="Open the reservation" onPress={() => router.push(`/reservation/${booking.id}`)} />
      </View>
    );
  }
  // The guest's own hold can show on the floor a moment before the call answers.
  if (!isFree(offer) && !next.isPending)
    return <OtherTables floor={floor} offer={offer} justLost={wasFree} />;

  return (
    <View className="gap-2.5">
      <TableHeading table={table} title={tableTitle(table.name)} right={<ArrivalPicker floor={floor} />} />
      <Facts
        boxed
        items={[
          { label: 'Minimum spend', value: money(minSpendCents) },
          { label: 'Deposit now', value: money(depositCents) },
          { label: 'All-in, each', value: money(allInEach({ ...venue, minSpendCents }, partySize)) },
        ]}
      />
      <Text variant="caption">
        {depositCents > 0
          ? 'The deposit counts toward your minimum.'
          : 'There is nothing to pay until the night.'}
      </Text>
      <FormError error={next.error} />
      <Button label="Continue" loading={next.isPending} onPress={next.start} />
    </View>
  );
}
