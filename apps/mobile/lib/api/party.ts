import { MAX_TABLE_CAPACITY } from '@banquette/core/floorplan/schema';
import { passId, type Guest, type Pass } from '@banquette/core/party/schema';
import {
  limit,
  orderBy,
  query,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

/** Joined, then invited, then declined, so that the limit never cuts off someone who is going. */
export function guestsOf(db: Firestore, reservationId: string): Query<Guest> {
  return query(
    collectionOf<Guest>(db, `reservations/${reservationId}/guests`),
    orderBy('rsvp', 'desc'),
    limit(2 * MAX_TABLE_CAPACITY),
  );
}

export function passDoc(db: Firestore, reservationId: string, userId: string): DocumentReference<Pass> {
  return docOf(db, `passes/${passId(reservationId, userId)}`);
}
