import { cameTooLate } from '@banquette/core/payments/refunds';
import * as logger from 'firebase-functions/logger';
import { payments } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { providerOf } from './provider';
import { chargeMetBy, reconcile, settle } from './settle';
const UNKNOWN = { status: 'pending', action: null };
function answer(payment) {
    return { status: cameTooLate(payment) ? 'refunded' : payment.status, action: null };
}
function noAnswer(error) {
    logger.warn('The outcome of a payment is unknown.', error);
}
/** Stores the intent before it is charged, so that the sweep can find the money whatever happens next. */
function recordAttempt(call, seen, providerRef) {
    const ref = payments().doc(seen.id);
    return transact(call, async (work) => {
        const payment = await work.need(ref);
        if (payment.paidAt !== null || payment.attempt !== seen.attempt)
            return payment;
        if (payment.amountCents !== seen.amountCents)
            return 'amount-changed';
        const charge = await chargeMetBy(call, work, payment);
        if (typeof charge === 'string')
            return charge;
        work.update(ref, { status: 'pending', providerRef, dueAt: work.now });
        return work.need(ref);
    });
}
export const confirmPaymentReads = ({ paymentId }) => [
    payments().doc(paymentId),
];
export const confirmPayment = async ({ paymentId, methodToken }, call) => {
    const [seen] = await transact(call, (work) => work.peek(payments().doc(paymentId)));
    if (seen?.userId !== call.userId)
        return refuse('not-found');
    if (seen.paidAt !== null)
        return answer(seen);
    const provider = providerOf(call);
    const { amountCents, currency } = seen;
    const idempotencyKey = `${paymentId}:${seen.attempt}:${amountCents}`;
    const providerRef = seen.providerRef ??
        (await provider.createIntent({ amountCents, currency, idempotencyKey }).catch(noAnswer))?.providerRef;
    if (!providerRef)
        return UNKNOWN;
    const attempt = await recordAttempt(call, seen, providerRef);
    if (typeof attempt === 'string') {
        // No charge starts now, but an earlier one that timed out may have gone through.
        const known = await reconcile(call, paymentId).catch(noAnswer);
        if (!known)
            return UNKNOWN;
        return known.providerRef ? answer(known) : refuse(attempt);
    }
    if (attempt.paidAt !== null || attempt.providerRef !== providerRef)
        return answer(attempt);
    const outcome = await provider.confirm({ providerRef, methodToken }).catch(noAnswer);
    if (!outcome)
        return UNKNOWN;
    if (outcome.status === 'requires_action')
        return outcome;
    return answer(await settle(call, attempt, outcome));
};
