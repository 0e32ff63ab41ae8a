import type { Reservation } from '@banquette/core/booking/schema';
import {
  cancelledWording,
  confirmedWording,
  movedWording,
  refundWording,
  type Wording,
} from '@banquette/core/notifications/wording';
import { payments, reservations } from '../kernel/collections';
import type { Context, Reactions } from '../kernel/context';
import { transact } from '../kernel/transact';
import { notify } from './notify';

function tellParty(wordingOf: (reservation: Reservation) => Wording) {
  return (
    { reservationId, moveId }: { reservationId: string; moveId?: string },
    context: Context,
  ): Promise<void> =>
    transact(context, async (work) => {
      const [reservation] = await work.peek(reservations().doc(reservationId));
      if (!reservation) return;
      await notify(work, reservation.partyIds, { ...wordingOf(reservation), key: moveId ?? reservationId });
    });
}

export const bookingNews = {
  reservationConfirmed: tellParty(confirmedWording),
  reservationMoved: tellParty(movedWording),
  reservationCancelled: tellParty(cancelledWording),
  refundSent: ({ paymentId, refundId }, context) =>
    transact(context, async (work) => {
      const [payment] = await work.peek(payments().doc(paymentId));
      const refund = payment?.refunds.find(({ id }) => id === refundId);
      if (!payment?.userId || !refund) return;
      await notify(work, [payment.userId], {
        ...refundWording(payment, refund),
        key: `${paymentId}:${refundId}`,
      });
    }),
} satisfies Reactions;
