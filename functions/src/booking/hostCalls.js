import { refundOnCancel } from '@banquette/core/booking/refund';
import { isLive, statusAt } from '@banquette/core/booking/states';
import { reservations, venues } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { cancelAndRefund } from './deposit';
import { amendReservation, markCancelled, slotRef } from './lifecycle';
/** A reservation, for its host alone. */
export async function hostedBy(work, reservationId, userId) {
    const reservation = await work.need(reservations().doc(reservationId));
    return reservation.hostId === userId ? reservation : refuse('not-host');
}
/** Cancels under the refund rule, and returns the refund. */
export async function cancelAsHost(work, reservation) {
    const [venue] = await work.getAll(venues().doc(reservation.venueId), slotRef(reservation));
    const refundCents = refundOnCancel(reservation, venue?.status === 'published', work.now);
    await cancelAndRefund(work, reservation, { cause: 'host', refundCents });
    return refundCents;
}
export const cancelReservation = ({ reservationId, expectedRefundCents }, call) => transact(call, async (work) => {
    const reservation = await hostedBy(work, reservationId, call.userId);
    if (reservation.cancellation)
        return { refundedCents: reservation.cancellation.refundedCents };
    if (statusAt(reservation, work.now) === 'no_show')
        refuse('wrong-status', { status: 'no_show' });
    const refundCents = await cancelAsHost(work, reservation);
    if (refundCents !== (expectedRefundCents ?? refundCents))
        refuse('refund-changed', { refundCents });
    return { refundedCents: refundCents };
});
export const releaseHold = ({ reservationId }, call) => transact(call, async (work) => {
    const reservation = await hostedBy(work, reservationId, call.userId);
    if (reservation.status === 'held')
        await markCancelled(work, reservation, { cause: 'released' });
    return {};
});
export const saveNote = ({ reservationId, note }, call) => transact(call, async (work) => {
    const reservation = await hostedBy(work, reservationId, call.userId);
    const status = statusAt(reservation, work.now);
    if (!isLive(status))
        refuse(reservation.confirmedAt === null ? 'hold-expired' : 'wrong-status', { status });
    amendReservation(work, reservation, { note });
    return {};
});
