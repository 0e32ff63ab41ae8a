import { venueIdOf } from '@banquette/core/contract/fields';
import type { VenueEvent } from '@banquette/core/events/schema';
import type { Stock } from '@banquette/core/tickets/schema';
import {
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

export type Tense = 'upcoming' | 'past';

export function eventDoc(db: Firestore, eventId: string): DocumentReference<VenueEvent> {
  return docOf(db, `events/${eventId}`);
}

export function stockDoc(db: Firestore, eventId: string): DocumentReference<Stock> {
  return docOf(db, `venues/${venueIdOf(eventId)}/ticketStock/${eventId}`);
}

/** For a venue's own team, nearest first. It holds those that guests cannot see yet. */
export function managedEvents(db: Firestore, venueId: string, tense: Tense, now: number): Query<VenueEvent> {
  return query(
    collectionOf<VenueEvent>(db, 'events'),
    where('venueId', '==', venueId),
    where('endsAt', tense === 'upcoming' ? '>' : '<=', now),
    orderBy('endsAt', tense === 'upcoming' ? 'asc' : 'desc'),
  );
}
