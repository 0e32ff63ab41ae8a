import type { Reservation } from '../booking/schema';
import { tableTitle } from '../floorplan/plan';
import { currentDate, dateOfInstant, type Night, type Schedule } from '../nights/night';
import type { Guest } from '../party/schema';
import type { Ticket } from '../tickets/schema';
import { partyName } from './bookings';
import type { Bearer, Outcome } from './schema';

/** All that decides what the door answers to a code. */
export interface Admission {
  bearer: Bearer;
  night: Night;
  /** Why the code admits nobody on any night. */
  voided: 'cancelled' | 'refunded' | 'not-paid' | null;
  /** How many more it can let in. */
  left: number;
}

export function reservationAdmission(reservation: Reservation): Admission {
  const { date, opensAt, closesAt, partySize, arrivedCount, checkedInAt, checkedInBy } = reservation;
  const cancelled = reservation.status === 'cancelled' ? 'cancelled' : null;
  return {
    bearer: {
      kind: 'reservation',
      name: partyName(reservation),
      place: tableTitle(reservation.tableName),
      date,
      size: partySize,
      arrivedCount,
      checkedInAt,
      checkedInBy,
    },
    night: { date, opensAt, closesAt },
    voided: reservation.confirmedAt === null ? 'not-paid' : cancelled,
    left: reservation.status === 'completed' ? 0 : Math.max(0, partySize - arrivedCount),
  };
}

/** A pass admits its friend once, and counts toward the party. */
export function passAdmission(reservation: Reservation, guest: Pick<Guest, 'name' | 'arrivedAt'>): Admission {
  const party = reservationAdmission(reservation);
  const bearer: Bearer = { ...party.bearer, kind: 'pass', name: guest.name };
  if (guest.arrivedAt === null) return { ...party, bearer, left: Math.min(1, party.left) };
  return { ...party, bearer: { ...bearer, checkedInAt: guest.arrivedAt, checkedInBy: null }, left: 0 };
}

const VOID_TICKETS: Record<Ticket['status'], Admission['voided']> = {
  held: 'not-paid',
  released: 'not-paid',
  refunded: 'refunded',
  paid: null,
  used: null,
};

export function ticketAdmission(ticket: Ticket): Admission {
  const { date, event, qty, arrivedCount, checkedInAt, checkedInBy } = ticket;
  return {
    bearer: {
      kind: 'ticket',
      name: ticket.holderName || 'Guest',
      place: event.title,
      date,
      size: qty,
      arrivedCount,
      checkedInAt,
      checkedInBy,
    },
    night: { date, opensAt: event.startsAt, closesAt: event.endsAt },
    voided: VOID_TICKETS[ticket.status],
    left: qty - arrivedCount,
  };
}

/** The door takes early arrivals from the moment that a night becomes "today", and nobody after its close. */
export function isDoorOpen(night: Night, schedule: Schedule, now: number): boolean {
  if (now >= night.closesAt) return false;
  return (
    now >= night.opensAt || [currentDate(schedule, now), dateOfInstant(schedule, now)].includes(night.date)
  );
}

export function outcomeOf({ voided, night, left }: Admission, schedule: Schedule, now: number): Outcome {
  if (voided) return voided;
  if (!isDoorOpen(night, schedule, now)) return 'another-night';
  return left > 0 ? 'admitted' : 'already-in';
}

type Arrivals = Pick<Bearer, 'arrivedCount' | 'checkedInAt' | 'checkedInBy'>;

/** A party's record at a new headcount. It keeps the time of the first arrival, and who let them in. */
export function arrivalsAt(before: Arrivals, arrivedCount: number, staffId: string, now: number): Arrivals {
  if (arrivedCount === 0) return { arrivedCount, checkedInAt: null, checkedInBy: null };
  return { arrivedCount, checkedInAt: before.checkedInAt ?? now, checkedInBy: before.checkedInBy ?? staffId };
}
