import type { Account, User } from '@banquette/core/people/schema';
import type { DocumentReference, Firestore } from 'firebase/firestore';
import { docOf } from './refs';

export function userDoc(db: Firestore, userId: string): DocumentReference<User> {
  return docOf(db, `users/${userId}`);
}

export function accountDoc(db: Firestore, userId: string): DocumentReference<Account> {
  return docOf(db, `users/${userId}/private/account`);
}
