import type { Reservation } from '@banquette/core/booking/schema';
import { allInEach, billOf } from '@banquette/core/orders/bill';
import { formatNightTime } from '@banquette/core/shared/format';
import { formatMoney, formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Term } from '@/components/payments/Term';
import { Divider } from '@/components/ui/Divider';
import { Facts } from '@/components/ui/Facts';
import { LineItem } from '@/components/ui/LineItem';
import { useNow } from '@/hooks/shared/useNow';
import { tableHeading } from './headings';
import { TicketFrame } from './TicketFrame';
import { refundTerm } from './wording';

/** The table, what the night costs at the least, and the terms of the deposit. */
export function TableSummary({ reservation }: { reservation: Reservation }): ReactElement {
  const { venue, currency, partySize, minSpendCents, depositCents, servicePercent, taxPercent } = reservation;
  const now = useNow(1000);
  const bill = billOf({ ...reservation, depositHeldCents: depositCents });
  const exact = (cents: number): string => formatMoneyExact(cents, currency);
  const refundable = now <= reservation.refundUntil;

  return (
    <>
      <TicketFrame {...tableHeading(reservation)}>
        <Facts
          className="px-5 py-3.5"
          items={[
            { label: reservation.zone, value: reservation.tableName },
            { label: 'Party', value: partySize },
            { label: 'All-in, each', value: formatMoney(allInEach(reservation, partySize), currency) },
          ]}
        />
        <Divider dashed />
        <View className="gap-2 px-5 py-4">
          <LineItem
            label="Arrive"
            value={formatNightTime(reservation.date, reservation.arriveAt, venue.timeZone)}
          />
          <LineItem label="Minimum spend" value={exact(minSpendCents)} />
          {servicePercent > 0 && (
            <LineItem label={`Service, ${servicePercent}%`} value={exact(bill.serviceCents)} />
          )}
          {taxPercent > 0 && <LineItem label={`Tax, ${taxPercent}%`} value={exact(bill.taxCents)} />}
          <LineItem label="At the table, from" value={exact(bill.toCollectCents)} />
          <Divider className="my-1.5" />
          <LineItem strong label="Deposit now" value={exact(depositCents)} />
        </View>
      </TicketFrame>
      <View className="gap-4">
        {minSpendCents > 0 && (
          <Term
            icon="wine-outline"
            title={depositCents > 0 ? 'The deposit counts toward your minimum' : 'No deposit, only a minimum'}
            detail={`Your party agrees to order at least ${formatMoney(minSpendCents, currency)}. Order less, and the difference goes on the bill.`}
          />
        )}
        {depositCents > 0 && (
          <Term
            icon={refundable ? 'arrow-undo-outline' : 'alert-circle-outline'}
            tone={refundable ? 'success' : 'warning'}
            title={refundTerm(reservation, now)}
            detail={`The venue keeps the deposit if you cancel${refundable ? ' after that' : ''}, or have not come two hours after your time.`}
          />
        )}
      </View>
    </>
  );
}
