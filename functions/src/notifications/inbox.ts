import type { Notification, NotificationSettings } from '@banquette/core/notifications/schema';
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { deleteAll } from '../kernel/pages';
import { transact } from '../kernel/transact';

export const inboxOf = (userId: string): CollectionReference<Notification> =>
  collection(`users/${userId}/notifications`);

export const settingsOf = (userId: string): DocumentReference<NotificationSettings> =>
  collection<NotificationSettings>(`users/${userId}/private`).doc('settings');

export const markNotificationsRead: Handler<'markNotificationsRead'> = ({ notificationIds }, call) =>
  transact(call, async (work) => {
    const inbox = inboxOf(call.userId);
    for (const notification of await work.peek(...notificationIds.map((id) => inbox.doc(id)))) {
      if (notification?.read === false) work.update(inbox.doc(notification.id), { read: true });
    }
    return {};
  });

/** Removes a person's inbox and settings, and whatever names them in other inboxes. */
export async function forgetInbox(userId: string): Promise<void> {
  const naming = getFirestore().collectionGroup('notifications').where('aboutUserId', '==', userId);
  await Promise.all([settingsOf(userId).delete(), deleteAll(inboxOf(userId)), deleteAll(naming)]);
}
