import type { DirectoryPage, Listing } from '@banquette/core/discover/directory';
import { spellingsOf, type Filters } from '@banquette/core/discover/filters';
import type { VenueEvent } from '@banquette/core/events/schema';
import { queryToken } from '@banquette/core/shared/text';
import type { Venue } from '@banquette/core/venues/schema';
import {
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';
import { collectionOf } from './refs';

/** A city has a few pages. Only a map of a continent can reach this. */
export const MAX_DIRECTORY_PAGES = 50;
export const EVENTS_A_PAGE = 10;

export type Condition = [field: string, operator: WhereFilterOp, value: unknown];

export const FEATURED: Condition = ['featured', '==', true];
const PUBLISHED: Condition = ['published', '==', true];

function directory(db: Firestore, condition: Condition): Query<DirectoryPage> {
  return query(collectionOf<DirectoryPage>(db, 'directory'), where(...condition), limit(MAX_DIRECTORY_PAGES));
}

export function directoryOfCity(db: Firestore, city: string): Query<DirectoryPage> {
  return directory(db, ['city', '==', city]);
}

export function directorySample(db: Firestore): Query<DirectoryPage> {
  return query(collectionOf<DirectoryPage>(db, 'directory'), limit(5));
}

export function directoryInCells(db: Firestore, geohashes: string[]): Query<DirectoryPage> {
  return directory(db, ['cells', 'array-contains-any', geohashes]);
}

/** The one filter that narrows a query of events most. `matchingEvents` applies the others. */
export function narrowestOf({ text, date, genre, area }: Filters, listings: Listing[]): Condition[] {
  const token = queryToken(text);
  if (token) return [['searchTokens', 'array-contains', token]];
  if (date) return [['date', '==', date]];
  if (area)
    return [
      [
        'area',
        'in',
        spellingsOf(
          area,
          listings.map((listing) => listing.area),
        ),
      ],
    ];
  if (genre)
    return [
      [
        'genres',
        'array-contains-any',
        spellingsOf(
          genre,
          listings.flatMap((listing) => listing.genres),
        ),
      ],
    ];
  return [];
}

function upcomingEvents(db: Firestore, conditions: Condition[], now: number): Query<VenueEvent> {
  return query(
    collectionOf<VenueEvent>(db, 'events'),
    ...conditions.map((condition) => where(...condition)),
    where('endsAt', '>', now),
    orderBy('endsAt'),
  );
}

export function eventsInCity(db: Firestore, city: string, only: Condition[], now: number): Query<VenueEvent> {
  return upcomingEvents(db, [PUBLISHED, ['venue.city', '==', city], ...only], now);
}

/** Those who may see an unpublished venue may see its events too. */
export function eventsAtVenue(
  db: Firestore,
  { id, status }: Pick<Venue, 'id' | 'status'>,
  now: number,
): Query<VenueEvent> {
  return upcomingEvents(
    db,
    [
      ['published', '==', status === 'published'],
      ['venueId', '==', id],
    ],
    now,
  );
}
