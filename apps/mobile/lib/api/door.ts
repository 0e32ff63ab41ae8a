import type { Reservation } from '@banquette/core/booking/schema';
import type { Pass } from '@banquette/core/party/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import { limit, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

/** The most rows of one kind that the door lists. A code beyond them still scans while online. */
export const DOOR_LIST_LIMIT = 1000;

function onNight<Row>(db: Firestore, path: string, venueId: string, date: string): Query<Row> {
  return query(collectionOf<Row>(db, path), where('venueId', '==', venueId), where('date', '==', date));
}

export function bookingsOn(db: Firestore, venueId: string, date: string): Query<Reservation> {
  return query(
    onNight<Reservation>(db, 'reservations', venueId, date),
    where('status', 'in', ['confirmed', 'checked_in', 'completed', 'no_show']),
    limit(DOOR_LIST_LIMIT),
  );
}

/** Read apart, so that no number of cancellations can crowd out a booking. Holds that lapsed are left out. */
export function cancellationsOn(db: Firestore, venueId: string, date: string): Query<Reservation> {
  return query(
    onNight<Reservation>(db, 'reservations', venueId, date),
    where('status', '==', 'cancelled'),
    where('confirmedAt', '>', 0),
    orderBy('confirmedAt', 'desc'),
    limit(100),
  );
}

export function ticketsOn(db: Firestore, venueId: string, date: string): Query<Ticket> {
  return query(
    onNight<Ticket>(db, 'tickets', venueId, date),
    where('status', 'in', ['paid', 'used']),
    limit(DOOR_LIST_LIMIT),
  );
}

export function passesOn(db: Firestore, venueId: string, date: string): Query<Pass> {
  return query(onNight<Pass>(db, 'passes', venueId, date), limit(DOOR_LIST_LIMIT));
}
