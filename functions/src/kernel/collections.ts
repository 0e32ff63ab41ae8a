import type { AuditEntry } from '@banquette/core/audit/schema';
import type { Reservation, Slot } from '@banquette/core/booking/schema';
import type { VenueEvent } from '@banquette/core/events/schema';
import type { Table } from '@banquette/core/floorplan/schema';
import type { MenuItem } from '@banquette/core/menu/schema';
import type { Guest, Pass } from '@banquette/core/party/schema';
import type { Payment } from '@banquette/core/payments/schema';
import type { Account, User } from '@banquette/core/people/schema';
import type { VenueRole } from '@banquette/core/staff/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { Venue } from '@banquette/core/venues/schema';
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';

export function collection<T>(path: string): CollectionReference<T> {
  return getFirestore().collection(path) as CollectionReference<T>;
}

/** Each document's data, in one round trip. */
export async function readEach<T>(refs: DocumentReference<T>[]): Promise<(T | undefined)[]> {
  if (refs.length === 0) return [];
  const found = await getFirestore().getAll(...(refs as DocumentReference[]));
  return found.map((snapshot) => snapshot.data() as T | undefined);
}

/** The documents that exist among `ids`, by id. */
export async function readByIds<T>(from: CollectionReference<T>, ids: string[]): Promise<Map<string, T>> {
  const distinct = [...new Set(ids)];
  const found = await readEach(distinct.map((id) => from.doc(id)));
  return new Map(distinct.flatMap((id, index) => (found[index] ? [[id, found[index]]] : [])));
}

// The collections that several features share. One that a single feature uses is declared in its folder.
export const users = (): CollectionReference<User> => collection('users');
export const accountOf = (userId: string): DocumentReference<Account> =>
  collection<Account>(`users/${userId}/private`).doc('account');
export const roles = (): CollectionReference<VenueRole> => collection('roles');
export const venues = (): CollectionReference<Venue> => collection('venues');
export const tables = (venueId: string): CollectionReference<Table> => collection(`venues/${venueId}/tables`);
export const slots = (venueId: string): CollectionReference<Slot> => collection(`venues/${venueId}/slots`);
export const menuItems = (venueId: string): CollectionReference<MenuItem> =>
  collection(`venues/${venueId}/menuItems`);
export const auditLog = (venueId: string): CollectionReference<AuditEntry> =>
  collection(`venues/${venueId}/audit`);
export const events = (): CollectionReference<VenueEvent> => collection('events');
export const reservations = (): CollectionReference<Reservation> => collection('reservations');
export const guests = (reservationId: string): CollectionReference<Guest> =>
  collection(`reservations/${reservationId}/guests`);
export const passes = (): CollectionReference<Pass> => collection('passes');
export const tickets = (): CollectionReference<Ticket> => collection('tickets');
export const payments = (): CollectionReference<Payment> => collection('payments');
