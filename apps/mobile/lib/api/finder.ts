import type { NightSummary, RoomSummary } from '@banquette/core/finder/summaries';
import type { DocumentReference, Firestore } from 'firebase/firestore';
import { docOf } from './refs';

export function roomSummaryDoc(db: Firestore, venueId: string): DocumentReference<RoomSummary> {
  return docOf(db, `venues/${venueId}/summaries/room`);
}

export function nightSummaryDoc(
  db: Firestore,
  venueId: string,
  date: string,
): DocumentReference<NightSummary> {
  return docOf(db, `venues/${venueId}/summaries/${date}`);
}
