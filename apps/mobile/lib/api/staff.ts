import { roleId } from '@banquette/core/staff/roles';
import type { VenueRole } from '@banquette/core/staff/schema';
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

const MOST_VENUES_LISTED = 100;

export function roleDoc(db: Firestore, venueId: string, userId: string): DocumentReference<VenueRole> {
  return docOf(db, `roles/${roleId(venueId, userId)}`);
}

/** A person's roles, newest first. */
export function rolesOf(db: Firestore, userId: string): Query<VenueRole> {
  return query(
    collectionOf<VenueRole>(db, 'roles'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(MOST_VENUES_LISTED),
  );
}
