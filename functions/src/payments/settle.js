import { MINUTE } from '@banquette/core/shared/dates';
import { payments } from '../kernel/collections';
import { transact } from '../kernel/transact';
import { providerOf } from './provider';
import { promiseRefund } from './refunds';
/** An attempt that nobody has finished in this time is called off. */
const ATTEMPT_MS = 30 * MINUTE;
/** What is owed for a payment's subject now, or why nothing is. */
export async function chargeFor(context, work, subject) {
    const payable = context.payables[subject.purpose];
    const subjectId = subject.ticketId ?? subject.reservationId;
    return payable && subjectId && subject.userId ? payable(work, subjectId, subject.userId) : 'nothing-to-pay';
}
/** The charge that this payment would meet, or why it would buy nothing. */
export async function chargeMetBy(context, work, payment) {
    const charge = await chargeFor(context, work, payment);
    return typeof charge === 'string' || charge.amountCents === payment.amountCents ? charge : 'amount-changed';
}
/** Records what the provider says of an attempt. It is the same step for whoever learns it, and safe to repeat. */
export function settle(context, attempt, outcome) {
    const ref = payments().doc(attempt.id);
    return transact(context, async (work) => {
        const payment = await work.need(ref);
        if (payment.paidAt !== null || payment.providerRef !== attempt.providerRef)
            return payment;
        if (outcome.status === 'failed') {
            work.update(ref, { status: 'failed', providerRef: null, attempt: payment.attempt + 1, dueAt: null });
        }
        else if (outcome.status === 'succeeded') {
            const charge = await chargeMetBy(context, work, payment);
            work.update(ref, { status: 'succeeded', paidAt: work.now, dueAt: null });
            if (typeof charge === 'string')
                await promiseRefund(work, payment.id, payment.amountCents, 'late');
            else
                await charge.onPaid(await work.need(ref));
        }
        return work.need(ref);
    });
}
/** Asks the provider about an attempt whose outcome we lack, and calls it off if it could buy nothing now. */
export async function reconcile(context, paymentId) {
    const ref = payments().doc(paymentId);
    const { payment, wanted } = await transact(context, async (work) => {
        const payment = await work.need(ref);
        if (payment.status !== 'pending')
            return { payment, wanted: false };
        const payable = typeof (await chargeMetBy(context, work, payment)) !== 'string';
        if (!payable && !payment.providerRef)
            work.update(ref, { status: 'failed' });
        return { payment, wanted: payable && work.now < (payment.dueAt ?? 0) + ATTEMPT_MS };
    });
    if (payment.status !== 'pending' || !payment.providerRef)
        return payment;
    const provider = providerOf(context);
    const outcome = await (wanted ? provider.check(payment.providerRef) : provider.cancel(payment.providerRef));
    return settle(context, payment, outcome);
}
