import { UNREAD_PAGE } from '@banquette/core/notifications/calls';
import type { RemindedBooking } from '@banquette/core/notifications/reminders';
import type { Notification, NotificationSettings } from '@banquette/core/notifications/schema';
import {
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

/** iOS keeps 64 scheduled notifications, and a booking has up to two. */
const MOST_REMINDED = 30;

export function inboxOf(db: Firestore, userId: string): Query<Notification> {
  return query(collectionOf<Notification>(db, `users/${userId}/notifications`), orderBy('createdAt', 'desc'));
}

export function unreadOf(db: Firestore, userId: string): Query<Notification> {
  return query(
    collectionOf<Notification>(db, `users/${userId}/notifications`),
    where('read', '==', false),
    limit(UNREAD_PAGE),
  );
}

export function settingsDoc(db: Firestore, userId: string): DocumentReference<NotificationSettings> {
  return docOf(db, `users/${userId}/private/settings`);
}

export function bookingsToRemind(db: Firestore, userId: string): Query<RemindedBooking> {
  return query(
    collectionOf<RemindedBooking>(db, 'reservations'),
    where('partyIds', 'array-contains', userId),
    where('status', '==', 'confirmed'),
    orderBy('arriveAt'),
    limit(MOST_REMINDED),
  );
}
