import { shareOwedBy } from '@banquette/core/party/shares';
import { outOfPocketCents } from '@banquette/core/payments/refunds';
import { amendReservation } from '../booking/lifecycle';
import { guests, payments, reservations } from '../kernel/collections';
import type { Context, Payable } from '../kernel/context';
import { forEachDoc } from '../kernel/pages';
import { promiseRefund } from '../payments/refunds';
import { reconcile } from '../payments/settle';

/** A friend's share. The host is refunded the same amount, so what the venue holds never changes. */
export const sharePayable: Payable = async (work, reservationId, userId) => {
  const guestRef = guests(reservationId).doc(userId);
  const [reservation, guest] = await work.getAll(reservations().doc(reservationId), guestRef);
  const amountCents = reservation && shareOwedBy(reservation, guest);
  if (!reservation?.paymentId || !amountCents) return 'nothing-to-pay';

  // After the party has grown or the venue has refunded a part, the host may be owed less than a share.
  const deposit = await work.need(payments().doc(reservation.paymentId));
  if (outOfPocketCents(deposit) < amountCents) return 'deposit-covered';

  return {
    amountCents,
    currency: reservation.currency,
    venueId: reservation.venueId,
    venueName: reservation.venue.name,
    date: reservation.date,
    onPaid: (payment) => {
      work.update(guestRef, { paidCents: amountCents });
      amendReservation(work, reservation, {
        chipIn: { shareCents: amountCents },
        sharePaymentIds: [...reservation.sharePaymentIds, payment.id],
      });
      return promiseRefund(work, deposit.id, amountCents, 'share');
    },
  };
};

/** Closes the shares that were under way when a friend left or the booking was cancelled. */
export function settleOpenShares(
  { reservationId }: { reservationId: string },
  context: Context,
): Promise<void> {
  const open = payments().where('reservationId', '==', reservationId).where('status', '==', 'pending');
  return forEachDoc(open, (payment) => reconcile(context, payment.id));
}
