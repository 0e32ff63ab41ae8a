import type { Reservation } from '@banquette/core/booking/schema';
import { billOf } from '@banquette/core/orders/bill';
import { describeSettlement } from '@banquette/core/orders/tab';
import { formatTime } from '@banquette/core/shared/format';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineItem } from '@/components/ui/LineItem';

/** How orders become the total, and what has been paid of it. Staff and the party see the same lines. */
export function BillLines({ reservation }: { reservation: Reservation }): ReactElement {
  const { currency, servicePercent, taxPercent, settlements, venue } = reservation;
  const bill = billOf(reservation);
  const money = (cents: number): string => formatMoneyExact(cents, currency);

  return (
    <View className="gap-1.5">
      <LineItem label="Orders" value={money(bill.ordersCents)} />
      {bill.balanceCents > 0 && <LineItem label="Unspent minimum" value={money(bill.balanceCents)} />}
      {servicePercent > 0 && (
        <LineItem label={`Service ${servicePercent}%`} value={money(bill.serviceCents)} />
      )}
      {taxPercent > 0 && <LineItem label={`Tax ${taxPercent}%`} value={money(bill.taxCents)} />}
      <LineItem label="Total" value={money(bill.totalCents)} strong />
      {bill.depositHeldCents > 0 && <LineItem label="Deposit" value={money(-bill.depositHeldCents)} />}
      {settlements.map((settlement) => (
        <LineItem
          key={settlement.id}
          label={describeSettlement(settlement)}
          hint={formatTime(settlement.at, venue.timeZone)}
          value={money(-settlement.amountCents)}
        />
      ))}
    </View>
  );
}
