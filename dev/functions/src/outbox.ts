import { GrpcStatus, type CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../../../functions/src/kernel/collections';
import { derivedId } from '../../../functions/src/kernel/ids';
import type { MailService, Message, SmsService } from '../../../functions/src/kernel/services';
import type { SentMessage } from './sentMessage';

const outbox = (): CollectionReference<SentMessage> => collection('devOutbox');

async function keep(channel: SentMessage['channel'], message: Message & { subject?: string }): Promise<void> {
  const { to, text, subject = null, idempotencyKey } = message;
  await outbox()
    .doc(derivedId(channel, idempotencyKey))
    .create({ channel, to, subject, text, sentAt: Date.now() })
    .catch((error: { code: GrpcStatus }) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    });
}

export const localMail: MailService = { send: (message) => keep('mail', message) };
export const localSms: SmsService = { send: (message) => keep('sms', message) };

/** Newest first: all of one contact's, or the latest of everyone's. */
export async function sentMessages(to?: string): Promise<SentMessage[]> {
  const query = to ? outbox().where('to', '==', to) : outbox().orderBy('sentAt', 'desc').limit(30);
  return (await query.get()).docs.map((doc) => doc.data()).sort((a, b) => b.sentAt - a.sentAt);
}
