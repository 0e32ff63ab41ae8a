import type { Reservation, Slot } from '@banquette/core/booking/schema';
import { LIVE_STATUSES } from '@banquette/core/booking/states';
import { MAX_TABLES, type Table } from '@banquette/core/floorplan/schema';
import { limit, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

const BOOKINGS_THAT_MAKE_A_HABIT = 12;

export function tablesOf(db: Firestore, venueId: string): Query<Table> {
  return query(collectionOf<Table>(db, `venues/${venueId}/tables`), limit(MAX_TABLES));
}

export function slotsOn(db: Firestore, venueId: string, date: string): Query<Slot> {
  // A table that was closed and then removed leaves its slot behind, so there can be more slots than tables.
  return query(
    collectionOf<Slot>(db, `venues/${venueId}/slots`),
    where('date', '==', date),
    limit(4 * MAX_TABLES),
  );
}

/** What a guest booked last. Holds that came to nothing sort after every booking. */
export function bookingHistoryOf(db: Firestore, userId: string): Query<Reservation> {
  return query(
    collectionOf<Reservation>(db, 'reservations'),
    where('partyIds', 'array-contains', userId),
    where('hostId', '==', userId),
    orderBy('confirmedAt', 'desc'),
    limit(BOOKINGS_THAT_MAKE_A_HABIT),
  );
}

export function ownTablesOn(
  db: Firestore,
  userId: string,
  venueId: string,
  date: string,
): Query<Reservation> {
  return query(
    collectionOf<Reservation>(db, 'reservations'),
    where('partyIds', 'array-contains', userId),
    where('venueId', '==', venueId),
    where('date', '==', date),
    where('status', 'in', LIVE_STATUSES),
    limit(MAX_TABLES),
  );
}
