import { lineId } from '@banquette/core/waitlist/line';
import {
  MAX_IN_LINE,
  MAX_LINES_PER_GUEST,
  type Line,
  type WaitlistEntry,
} from '@banquette/core/waitlist/schema';
import { limit, query, where, type DocumentReference, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

export function entriesOfGuest(db: Firestore, userId: string): Query<WaitlistEntry> {
  return query(
    collectionOf<WaitlistEntry>(db, 'waitlist'),
    where('userId', '==', userId),
    limit(MAX_LINES_PER_GUEST),
  );
}

export function entriesOfNight(db: Firestore, venueId: string, date: string): Query<WaitlistEntry> {
  return query(
    collectionOf<WaitlistEntry>(db, 'waitlist'),
    where('venueId', '==', venueId),
    where('date', '==', date),
    limit(MAX_IN_LINE),
  );
}

export function lineOf(db: Firestore, venueId: string, date: string): DocumentReference<Line> {
  return docOf<Line>(db, `lines/${lineId(venueId, date)}`);
}
