import { getFirestore } from 'firebase-admin/firestore';
import { collection } from '../../../functions/src/kernel/collections';
import { derivedId } from '../../../functions/src/kernel/ids';
export const ledger = () => collection('devLedger');
/** Any other token is declined. */
const STATUS_BY_TOKEN = new Map([
    ['test_ok', 'succeeded'],
    ['test_action_done', 'succeeded'],
    ['test_refund_fails_once', 'succeeded'],
    ['test_charged_then_timeout', 'succeeded'],
    ['test_timeout', 'pending'],
    ['test_requires_action', 'requires_action'],
]);
const isFinal = ({ status }) => status === 'succeeded' || status === 'failed';
function outcomeOf(providerRef, { status }) {
    return status === 'requires_action' ? { status, action: `approve:${providerRef}` } : { status };
}
/** Applies `edit` to an intent atomically, and returns the intent before and after. */
function change(providerRef, edit) {
    return getFirestore().runTransaction(async (transaction) => {
        const ref = ledger().doc(providerRef);
        const before = (await transaction.get(ref)).data();
        if (!before)
            throw new Error(`There is no intent ${providerRef}.`);
        const changes = edit(before);
        const after = { ...before, ...changes };
        if (changes)
            transaction.set(ref, after);
        return [before, after];
    });
}
/** A card processor whose outcome is picked by the token. */
export const localPayments = {
    async createIntent({ amountCents, currency, idempotencyKey }) {
        const ref = ledger().doc(`pi_${derivedId(idempotencyKey)}`);
        const intent = { amountCents, currency, status: 'pending', methodToken: null, refunds: [] };
        await ref.create(intent).catch(async (error) => {
            if (!(await ref.get()).exists)
                throw error;
        });
        return { providerRef: ref.id };
    },
    async confirm({ providerRef, methodToken }) {
        const [before, after] = await change(providerRef, (intent) => isFinal(intent) ? null : { methodToken, status: STATUS_BY_TOKEN.get(methodToken) ?? 'failed' });
        const timesOut = methodToken === 'test_timeout' || methodToken === 'test_charged_then_timeout';
        if (timesOut && !isFinal(before))
            throw new Error('The processor timed out.');
        return outcomeOf(providerRef, after);
    },
    async check(providerRef) {
        const [intent] = await change(providerRef, () => null);
        return outcomeOf(providerRef, intent);
    },
    async cancel(providerRef) {
        const [, after] = await change(providerRef, (intent) => (isFinal(intent) ? null : { status: 'failed' }));
        return outcomeOf(providerRef, after);
    },
    async refund({ providerRef, amountCents, idempotencyKey: key }) {
        const [, after] = await change(providerRef, ({ refunds, ...intent }) => {
            if (refunds.some((refund) => refund.key === key))
                return null;
            const back = refunds.reduce((sum, refund) => sum + (refund.status === 'failed' ? 0 : refund.amountCents), 0);
            const fails = intent.status !== 'succeeded' ||
                back + amountCents > intent.amountCents ||
                (intent.methodToken === 'test_refund_fails_once' && refunds.length === 0);
            return { refunds: [...refunds, { key, amountCents, status: fails ? 'failed' : 'succeeded' }] };
        });
        return { status: after.refunds.find((refund) => refund.key === key)?.status ?? 'failed' };
    },
};
