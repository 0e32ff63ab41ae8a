import { payments, reservations } from '../kernel/collections';
import { derivedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { providerOf } from './provider';
import { chargeFor } from './settle';
async function purposeOf(work, { reservationId }, userId) {
    if (!reservationId)
        return 'tickets';
    const { hostId, partyIds } = await work.need(reservations().doc(reservationId));
    if (!partyIds.includes(userId))
        refuse('not-allowed');
    return hostId === userId ? 'deposit' : 'share';
}
export const startPayment = (input, call) => transact(call, async (work) => {
    const { userId } = call;
    const { reservationId = null, ticketId = null } = input;
    const ref = payments().doc(derivedId(userId, reservationId, ticketId));
    const [before] = await work.getAll(ref, ...(reservationId ? [reservations().doc(reservationId)] : []));
    // Money has moved, or may have: `confirmPayment` finds out, even when the hold has ended since.
    if (before && (before.paidAt !== null || before.providerRef)) {
        return { paymentId: ref.id, amountCents: before.amountCents };
    }
    const subject = { purpose: await purposeOf(work, input, userId), userId, reservationId, ticketId };
    const charge = await chargeFor(call, work, subject);
    if (typeof charge === 'string')
        return refuse(charge);
    const { onStart, onPaid, ...terms } = charge;
    const free = terms.amountCents === 0;
    if (!free)
        providerOf(call);
    const payment = {
        ...subject,
        ...terms,
        id: ref.id,
        status: free ? 'succeeded' : 'pending',
        providerRef: null,
        attempt: before?.attempt ?? 0,
        refunds: [],
        refundedCents: 0,
        dueAt: null,
        paidAt: free ? work.now : null,
        createdAt: before?.createdAt ?? work.now,
    };
    work.set(ref, payment);
    if (!before)
        onStart?.(payment);
    if (free)
        await onPaid(payment);
    return { paymentId: ref.id, amountCents: payment.amountCents };
});
