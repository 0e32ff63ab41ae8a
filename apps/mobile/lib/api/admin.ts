import type { Venue } from '@banquette/core/venues/schema';
import type { VenueStatus } from '@banquette/core/venues/status';
import { orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

/** Oldest first, so that nobody waits behind a newcomer. `token` narrows it to a search. */
export function venuesIn(db: Firestore, status: VenueStatus, token: string | null): Query<Venue> {
  return query(
    collectionOf<Venue>(db, 'venues'),
    where('status', '==', status),
    ...(token ? [where('searchTokens', 'array-contains', token)] : []),
    orderBy('createdAt'),
  );
}
