import { GrpcStatus } from 'firebase-admin/firestore';
import { collection } from '../../../functions/src/kernel/collections';
import { derivedId } from '../../../functions/src/kernel/ids';
const outbox = () => collection('devOutbox');
async function keep(channel, message) {
    const { to, text, subject = null, idempotencyKey } = message;
    await outbox()
        .doc(derivedId(channel, idempotencyKey))
        .create({ channel, to, subject, text, sentAt: Date.now() })
        .catch((error) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS)
            throw error;
    });
}
export const localMail = { send: (message) => keep('mail', message) };
export const localSms = { send: (message) => keep('sms', message) };
/** Newest first: all of one contact's, or the latest of everyone's. */
export async function sentMessages(to) {
    const query = to ? outbox().where('to', '==', to) : outbox().orderBy('sentAt', 'desc').limit(30);
    return (await query.get()).docs.map((doc) => doc.data()).sort((a, b) => b.sentAt - a.sentAt);
}
