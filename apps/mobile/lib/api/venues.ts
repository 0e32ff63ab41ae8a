import { takingsOf, type Payout, type Takings } from '@banquette/core/venues/payout';
import type { Venue } from '@banquette/core/venues/schema';
import {
  collection,
  getAggregateFromServer,
  query,
  sum,
  where,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { docOf } from './refs';

export function venueDoc(db: Firestore, venueId: string): DocumentReference<Venue> {
  return docOf(db, `venues/${venueId}`);
}

export function payoutDoc(db: Firestore, venueId: string): DocumentReference<Payout> {
  return docOf(db, `venues/${venueId}/private/payout`);
}

/** Firestore adds up the payments, so none is downloaded. */
export async function readTakings(db: Firestore, venueId: string): Promise<Takings> {
  const payments = query(collection(db, 'payments'), where('venueId', '==', venueId));
  const [paid, promised] = await Promise.all([
    getAggregateFromServer(query(payments, where('status', 'in', ['succeeded', 'refunded'])), {
      amountCents: sum('amountCents'),
      refundedCents: sum('refundedCents'),
    }),
    getAggregateFromServer(query(payments, where('refundingCents', '>', 0)), {
      refundingCents: sum('refundingCents'),
    }),
  ]);
  return takingsOf({ ...paid.data(), ...promised.data() });
}
