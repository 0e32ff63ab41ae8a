import { bookingCalls } from '@banquette/core/booking/calls';
import type { Reservation } from '@banquette/core/booking/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Checkout } from '@/components/payments/Checkout';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useReservation } from '@/hooks/booking/useReservation';
import { useCaller } from '@/hooks/shared/useCall';
import { BookingGate } from './BookingGate';
import { floorplanLike } from './navigation';
import { OpenBooking } from './OpenBooking';
import { TableSummary } from './TableSummary';

function TableCheckout({ reservation }: { reservation: Reservation }): ReactElement {
  const { id: reservationId, status, holdExpiresAt, depositCents, currency, venue } = reservation;
  const call = useCaller();
  const form = useZodForm(bookingCalls.saveNote.input, { reservationId, note: reservation.note });
  const floorplan = floorplanLike(reservation, reservation.date);

  async function saveNote(): Promise<boolean> {
    if (!(await form.trigger('note', { shouldFocus: true }))) return false;
    if (form.getValues('note') !== reservation.note) await call('saveNote', form.getValues());
    return true;
  }

  return (
    <Checkout
      subject={{ reservationId }}
      prompt={{ amountCents: depositCents, currency, merchant: venue.name }}
      beforePay={saveNote}
      hold={{
        status,
        holdExpiresAt,
        release: () => call('releaseHold', { reservationId }),
        again: { label: 'Pick a table', onPress: () => router.dismissTo(floorplan) },
      }}
      back={floorplan}
      paidMessage="Your table is booked"
    >
      <TableSummary reservation={reservation} />
      <FormText
        control={form.control}
        name="note"
        label="Note for the venue"
        placeholder="A birthday, a bottle to have ready, access needs"
        hint="Optional, up to 300 characters. Your party can read it too."
        multiline
      />
    </Checkout>
  );
}

export function TableCheckoutScreen({ reservationId }: { reservationId: string }): ReactElement {
  return (
    <BookingGate title="Checkout" query={useReservation(reservationId)}>
      {(reservation) =>
        reservation.confirmedAt === null ? (
          <TableCheckout reservation={reservation} />
        ) : (
          <OpenBooking path={`/reservation/${reservationId}`} />
        )
      }
    </BookingGate>
  );
}
