import type { Reservation, ReservationStatus } from '@banquette/core/booking/schema';
import { LIVE_STATUSES } from '@banquette/core/booking/states';
import type { Ticket } from '@banquette/core/tickets/schema';
import {
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

export type BookingsTab = 'upcoming' | 'past';

const ENDED: ReservationStatus[] = ['completed', 'cancelled', 'no_show'];
const BOUGHT: Ticket['status'][] = ['paid', 'used', 'refunded'];

export function reservationDoc(db: Firestore, id: string): DocumentReference<Reservation> {
  return docOf(db, `reservations/${id}`);
}

export function ticketDoc(db: Firestore, id: string): DocumentReference<Ticket> {
  return docOf(db, `tickets/${id}`);
}

/** The tables that a person hosts or has joined. Holds that came to nothing are in neither list. */
export function reservationsOf(db: Firestore, userId: string, tab: BookingsTab): Query<Reservation> {
  const theirs = query(
    collectionOf<Reservation>(db, 'reservations'),
    where('partyIds', 'array-contains', userId),
  );
  return tab === 'upcoming'
    ? query(theirs, where('status', 'in', LIVE_STATUSES), orderBy('arriveAt'))
    : query(theirs, where('status', 'in', ENDED), where('confirmedAt', '>', 0), orderBy('arriveAt', 'desc'));
}

export function ticketsOf(db: Firestore, userId: string, tab: BookingsTab, now: number): Query<Ticket> {
  const theirs = query(collectionOf<Ticket>(db, 'tickets'), where('userId', '==', userId));
  return tab === 'upcoming'
    ? query(
        theirs,
        where('status', 'in', ['held', ...BOUGHT]),
        where('event.endsAt', '>', now),
        orderBy('event.endsAt'),
      )
    : query(
        theirs,
        where('status', 'in', BOUGHT),
        where('event.endsAt', '<=', now),
        orderBy('event.endsAt', 'desc'),
      );
}
