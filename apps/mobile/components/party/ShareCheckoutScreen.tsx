import type { Reservation } from '@banquette/core/booking/schema';
import { shareOwedBy } from '@banquette/core/party/shares';
import { formatMoney, formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingGate } from '@/components/booking/BookingGate';
import { tableHeading } from '@/components/booking/headings';
import { OpenBooking } from '@/components/booking/OpenBooking';
import { TicketFrame } from '@/components/booking/TicketFrame';
import { refundTerm } from '@/components/booking/wording';
import { Checkout } from '@/components/payments/Checkout';
import { Term } from '@/components/payments/Term';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { useReservation } from '@/hooks/booking/useReservation';
import { useGuests, useOwnGuest } from '@/hooks/party/useGuests';
import { useNow } from '@/hooks/shared/useNow';

function ShareCheckout({ reservation }: { reservation: Reservation }): ReactElement {
  const { id: reservationId, currency, venue, hostName } = reservation;
  const amountCents = shareOwedBy(reservation, useOwnGuest(reservationId));
  const now = useNow();
  const path = `/reservation/${reservationId}`;
  if (amountCents === null) return <OpenBooking path={path} />;

  return (
    <Checkout
      subject={{ reservationId }}
      prompt={{ amountCents, currency, merchant: venue.name }}
      back={path}
      paidMessage="Your share is paid"
    >
      <TicketFrame {...tableHeading(reservation)}>
        <View className="gap-2 px-5 py-4">
          <LineItem
            label="Deposit"
            hint={`Paid by ${hostName}`}
            value={formatMoneyExact(reservation.depositHeldCents, currency)}
          />
          <Divider className="my-1.5" />
          <LineItem strong label="Your share" value={formatMoneyExact(amountCents, currency)} />
        </View>
      </TicketFrame>
      <View className="gap-4">
        <Term
          icon="swap-horizontal-outline"
          title={`The host gets ${formatMoney(amountCents, currency)} back`}
          detail="The deposit stays the same, and still counts toward your table's minimum."
        />
        <Term
          icon="alert-circle-outline"
          tone="warning"
          title="Leaving does not return your share"
          detail="Once you have paid, the host cannot remove you."
        />
        <Term
          icon="arrow-undo-outline"
          title={refundTerm(reservation, now)}
          detail="Only the host can cancel. If the deposit is refunded, you get your part of it."
        />
      </View>
    </Checkout>
  );
}

function WithGuestList({ reservation }: { reservation: Reservation }): ReactElement {
  return (
    <BookingGate title="Checkout" query={useGuests(reservation.id)}>
      {() => <ShareCheckout reservation={reservation} />}
    </BookingGate>
  );
}

export function ShareCheckoutScreen({ reservationId }: { reservationId: string }): ReactElement {
  return (
    <BookingGate title="Checkout" query={useReservation(reservationId)}>
      {(reservation) => <WithGuestList reservation={reservation} />}
    </BookingGate>
  );
}
