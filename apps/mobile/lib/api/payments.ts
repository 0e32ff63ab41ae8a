import type { Payment } from '@banquette/core/payments/schema';
import { limit, query, where, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

/** What is paid for. A host pays a reservation's deposit, and a friend a share of it. */
export type PaymentSubject = { reservationId: string } | { ticketId: string };

/** A person has one payment for a subject, and a further one only after money that came too late. */
export function ownPaymentsFor(db: Firestore, userId: string, subject: PaymentSubject): Query<Payment> {
  return query(
    collectionOf<Payment>(db, 'payments'),
    where('userId', '==', userId),
    ...Object.entries(subject).map(([field, id]) => where(field, '==', id)),
    limit(10),
  );
}
