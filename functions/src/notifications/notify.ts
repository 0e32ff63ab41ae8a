import {
  DEFAULT_NOTIFICATION_SETTINGS,
  isSentOut,
  type Notification,
} from '@banquette/core/notifications/schema';
import { accountOf, users } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { derivedId } from '../kernel/ids';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { inboxOf, settingsOf } from './inbox';

declare module '../kernel/facts' {
  interface Facts {
    notified: { userId: string; notificationId: string };
  }
}

export interface Notice extends Pick<Notification, 'kind' | 'title' | 'body' | 'path'> {
  /** Names the occasion. A person gets one notification for each kind and key. */
  key: string;
  /** Give it whenever the text names another person. */
  aboutUserId?: string;
}

/** Puts a notice in people's inboxes with the transaction's own writes. Mail or SMS follows the commit. */
export async function notify(
  work: Work,
  userIds: string[],
  { key, aboutUserId, ...content }: Notice,
): Promise<void> {
  const id = derivedId(content.kind, key);
  await Promise.all(
    userIds.map(async (userId) => {
      const ref = inboxOf(userId).doc(id);
      const [user, earlier] = await work.peek(users().doc(userId), ref);
      if (!user || earlier) return;
      work.set(ref, { ...content, id, aboutUserId: aboutUserId ?? null, read: false, createdAt: work.now });
      work.emit({ kind: 'notified', userId, notificationId: id });
    }),
  );
}

/** Sends a notification by mail, or else by SMS. Where neither can go, the inbox is all there is. */
export async function sendOut(
  { userId, notificationId }: Facts['notified'],
  context: Context,
): Promise<void> {
  const ref = inboxOf(userId).doc(notificationId);
  const [notification, account, settings] = await transact(context, (work) =>
    work.peek(ref, accountOf(userId), settingsOf(userId)),
  );
  // It was written while its reader's account was being deleted.
  if (!account) return void (await ref.delete());
  if (!notification || !isSentOut(notification.kind, settings ?? DEFAULT_NOTIFICATION_SETTINGS)) return;

  const { mail, sms } = context.services;
  const { title, body } = notification;
  const idempotencyKey = `${userId}:${notificationId}`;
  if (mail && account.email)
    await mail.send({ to: account.email, subject: title, text: body, idempotencyKey });
  else if (sms && account.phone)
    await sms.send({ to: account.phone, text: `Banquette: ${title}. ${body}`, idempotencyKey });
}
