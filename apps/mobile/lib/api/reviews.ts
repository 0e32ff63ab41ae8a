import type { Reservation } from '@banquette/core/booking/schema';
import type { Review } from '@banquette/core/reviews/schema';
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

export function reviewDoc(db: Firestore, reservationId: string): DocumentReference<Review> {
  return docOf(db, `reviews/${reservationId}`);
}

export function reviewsOf(db: Firestore, venueId: string): Query<Review> {
  return query(
    collectionOf<Review>(db, 'reviews'),
    where('venueId', '==', venueId),
    orderBy('createdAt', 'desc'),
  );
}

/** The last night that someone hosted and completed at a venue. */
export function lastVisit(db: Firestore, userId: string, venueId: string): Query<Reservation> {
  return query(
    collectionOf<Reservation>(db, 'reservations'),
    where('partyIds', 'array-contains', userId),
    where('hostId', '==', userId),
    where('venueId', '==', venueId),
    where('status', '==', 'completed'),
    orderBy('closesAt', 'desc'),
    limit(1),
  );
}
