import { isLiveHold } from '@banquette/core/booking/states';
import { venueIdOf } from '@banquette/core/contract/fields';
import { outOfPocketCents } from '@banquette/core/payments/refunds';
import { splitInProportion } from '@banquette/core/shared/money';
import { payments, reservations, venues } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import { promiseRefund } from '../payments/refunds';
import { amendReservation, changeStatus, markCancelled } from './lifecycle';
export const depositPayable = async (work, reservationId, userId) => {
    const [reservation, venue] = await work.getAll(reservations().doc(reservationId), venues().doc(venueIdOf(reservationId)));
    if (reservation?.hostId !== userId)
        return 'not-found';
    if (!isLiveHold(reservation, work.now))
        return 'hold-expired';
    if (venue?.status !== 'published')
        return 'venue-unavailable';
    return {
        amountCents: reservation.depositCents,
        currency: reservation.currency,
        venueId: reservation.venueId,
        venueName: reservation.venue.name,
        date: reservation.date,
        onStart: (payment) => amendReservation(work, reservation, { paymentId: payment.id }),
        onPaid: (payment) => changeStatus(work, reservation, 'confirmed', {
            depositHeldCents: payment.amountCents,
            confirmedAt: work.now,
        }),
    };
};
/** Gives back part or all of a deposit, shared among those who paid by what each is out of pocket. */
export async function refundDeposit(work, reservation, amountCents, cause) {
    if (amountCents > reservation.depositHeldCents)
        refuse('refund-too-large');
    if (amountCents === 0 || !reservation.paymentId)
        return reservation;
    const refs = [reservation.paymentId, ...reservation.sharePaymentIds].map((id) => payments().doc(id));
    const paid = (await work.getAll(...refs)).filter((payment) => payment !== undefined);
    const parts = splitInProportion(amountCents, paid.map(outOfPocketCents));
    for (const [index, payment] of paid.entries())
        await promiseRefund(work, payment.id, parts[index] ?? 0, cause);
    return amendReservation(work, reservation, {
        depositHeldCents: reservation.depositHeldCents - amountCents,
    });
}
/** Cancels a hold or a confirmed booking. The refund is in full unless `refundCents` says otherwise. */
export async function cancelAndRefund(work, reservation, how) {
    const { cause, reason, refundCents = reservation.depositHeldCents } = how;
    const refunded = await refundDeposit(work, reservation, refundCents, cause === 'venue' ? 'venue' : 'cancelled');
    return markCancelled(work, refunded, { cause, reason, refundedCents: refundCents });
}
