import type { Reservation } from '@banquette/core/booking/schema';
import { useState, type ReactElement } from 'react';
import { GuestTab } from '@/components/orders/GuestTab';
import { ChipInPrompt } from '@/components/party/ChipInPrompt';
import { ChipInSwitch } from '@/components/party/ChipInSwitch';
import { GuestList } from '@/components/party/GuestList';
import { LateNotice } from '@/components/party/LateNotice';
import { ShareImageSheet } from '@/components/party/ShareImageSheet';
import { PaymentReceipt } from '@/components/payments/PaymentReceipt';
import { ReviewPrompt } from '@/components/reviews/ReviewPrompt';
import { BarHeader } from '@/components/ui/BarHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useReservation } from '@/hooks/booking/useReservation';
import type { Live } from '@/hooks/shared/useLive';
import { BookingGate } from './BookingGate';
import { ReservationActions } from './ReservationActions';
import { ReservationDetails } from './ReservationDetails';
import { ReservationTicket } from './ReservationTicket';
import { SavedCopyNote } from './SavedCopyNote';
import { StatusNotice } from './StatusNotice';

const TITLE = 'Your table';

function ReservationView({
  reservation,
  query,
}: {
  reservation: Reservation;
  query: Live<unknown>;
}): ReactElement {
  const [sharing, setSharing] = useState(false);
  const booked = reservation.confirmedAt !== null;
  const share = booked && reservation.status !== 'cancelled' && (
    <IconButton icon="share-outline" label="Share as image" onPress={() => setSharing(true)} />
  );

  return (
    <Screen
      header={<BarHeader title={TITLE} back="/bookings" right={share} />}
      footer={<ReservationActions reservation={reservation} />}
    >
      <SavedCopyNote query={query} />
      <StatusNotice reservation={reservation} />
      <LateNotice reservation={reservation} />
      <ChipInPrompt reservation={reservation} />
      <ReservationTicket reservation={reservation} />
      <ReviewPrompt reservation={reservation} />
      <GuestTab reservation={reservation} />
      {booked && <GuestList reservation={reservation} />}
      <ChipInSwitch reservation={reservation} />
      <ReservationDetails reservation={reservation} />
      <PaymentReceipt subject={{ reservationId: reservation.id }} />
      {sharing && <ShareImageSheet reservation={reservation} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function ReservationScreen({ reservationId }: { reservationId: string }): ReactElement {
  const query = useReservation(reservationId);
  return (
    <BookingGate title={TITLE} query={query}>
      {(reservation) => <ReservationView reservation={reservation} query={query} />}
    </BookingGate>
  );
}
