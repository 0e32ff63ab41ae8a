import type { Payment } from '@banquette/core/payments/schema';
import type { Account, User } from '@banquette/core/people/schema';
import {
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

export function userDoc(db: Firestore, userId: string): DocumentReference<User> {
  return docOf(db, `users/${userId}`);
}

export function accountDoc(db: Firestore, userId: string): DocumentReference<Account> {
  return docOf(db, `users/${userId}/private/account`);
}

/** Payments in which money moved, newest first. */
export function paymentsBy(db: Firestore, userId: string): Query<Payment> {
  return query(
    collectionOf<Payment>(db, 'payments'),
    where('userId', '==', userId),
    where('paidAt', '>', 0),
    where('amountCents', '>', 0),
    orderBy('paidAt', 'desc'),
    orderBy('amountCents', 'desc'),
  );
}
