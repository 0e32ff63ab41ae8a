import type { Table } from '../floorplan/schema';
import type { Night } from '../nights/night';
import { cardOf, type Venue } from '../venues/schema';
import { refundDeadline } from './refund';
import type { Reservation } from './schema';
import { HOLD_MS, nextLapse } from './states';
import { priceOn } from './terms';

export interface ReservationRequest extends Pick<
  Reservation,
  'id' | 'source' | 'hostId' | 'hostName' | 'partySize' | 'arriveAt'
> {
  status: 'held' | 'confirmed';
  venue: Venue;
  table: Table;
  night: Night;
  note?: string;
}

/** A new reservation on the terms of this moment. */
export function draftReservation(
  { venue, table, night, note = '', ...request }: ReservationRequest,
  secrets: Pick<Reservation, 'claim' | 'checkinCode'>,
  now: number,
): Reservation {
  const held = request.status === 'held';
  const reservation = {
    ...request,
    ...secrets,
    ...priceOn(table, night.date),
    venueId: venue.id,
    venue: cardOf(venue),
    tableId: table.id,
    tableName: table.name,
    zone: table.zone,
    date: night.date,
    opensAt: night.opensAt,
    closesAt: night.closesAt,
    partyIds: request.hostId ? [request.hostId] : [],
    note,
    currency: venue.currency,
    servicePercent: venue.servicePercent,
    taxPercent: venue.taxPercent,
    cancelHours: venue.cancelHours,
    refundUntil: refundDeadline(request.arriveAt, venue.cancelHours),
    paymentId: null,
    sharePaymentIds: [],
    depositHeldCents: 0,
    ordersCents: 0,
    settlements: [],
    chipIn: null,
    runningLate: null,
    arrivedCount: 0,
    checkedInAt: null,
    checkedInBy: null,
    cancellation: null,
    holdExpiresAt: held ? now + HOLD_MS : null,
    confirmedAt: held ? null : now,
    createdAt: now,
  };
  return { ...reservation, dueAt: nextLapse(reservation)?.at ?? null };
}
