import type { Venue } from '@banquette/core/venues/schema';
import type { DocumentReference, Firestore } from 'firebase/firestore';
import { docOf } from './refs';

export function venueDoc(db: Firestore, venueId: string): DocumentReference<Venue> {
  return docOf(db, `venues/${venueId}`);
}
