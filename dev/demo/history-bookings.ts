import { draftReservation } from '@banquette/core/booking/draft';
import { refundOnCancel } from '@banquette/core/booking/refund';
import type { Reservation } from '@banquette/core/booking/schema';
import { nextLapse, statusAt } from '@banquette/core/booking/states';
import type { Table } from '@banquette/core/floorplan/schema';
import type { Night } from '@banquette/core/nights/night';
import type { Order } from '@banquette/core/orders/schema';
import { tabOf } from '@banquette/core/orders/tab';
import { DAY, HOUR, MINUTE } from '@banquette/core/shared/dates';
import { makeCode } from '@banquette/core/shared/codes';
import { sumOf } from '@banquette/core/shared/money';
import type { Venue } from '@banquette/core/venues/schema';
import { derivedId } from '../../functions/src/kernel/ids';
import { roundsOf } from './history-orders';
import type { Random } from './random';
import type { DemoPerson } from './regulars';

export interface Outing {
  venue: Venue;
  table: Table;
  night: Night;
  host: DemoPerson;
  arriveAt: number;
  /** An `absent` party is still due, or a no-show once its time is up. */
  fate: 'seated' | 'absent' | 'cancelled';
}

export interface DemoBooking {
  reservation: Reservation;
  orders: Order[];
}

function confirmed(
  { venue, table, night, host, arriveAt }: Outing,
  random: Random,
  now: number,
): Reservation {
  const id = `${venue.id}_${derivedId(table.id, night.date)}`;
  const party = {
    hostId: host.userId,
    hostName: host.name,
    partySize: random.whole(Math.ceil(table.capacity * 0.6), table.capacity),
  };
  const reservation = draftReservation(
    { ...party, id, source: 'app', status: 'confirmed', venue, table, night, arriveAt },
    { claim: derivedId(id), checkinCode: makeCode((below) => random.whole(0, below - 1)) },
    Math.min(now, arriveAt - 3 * DAY) - random.whole(HOUR, 6 * DAY),
  );
  return {
    ...reservation,
    note: random.chance(0.15)
      ? random.pick(['Birthday', 'Anniversary', 'Work night out', 'Step-free access, please'])
      : '',
    paymentId: derivedId(host.userId, id, null),
    depositHeldCents: reservation.depositCents,
  };
}

function cancelled(reservation: Reservation, random: Random): Reservation {
  const at = reservation.arriveAt - random.whole(6 * HOUR, 3 * DAY);
  const refundedCents = refundOnCancel(reservation, true, at);
  return {
    ...reservation,
    status: 'cancelled',
    cancellation: { cause: 'host', reason: null, refundedCents, at },
    depositHeldCents: reservation.depositHeldCents - refundedCents,
  };
}

function seated(booked: Reservation, random: Random, now: number): DemoBooking {
  // Before opening they count as early arrivals, so that the demo has tabs at any hour of the day.
  const checkedInAt = Math.min(
    booked.arriveAt + random.whole(0, 25 * MINUTE),
    now - random.whole(HOUR, 2 * HOUR),
  );
  const leavesAt = Math.min(checkedInAt + 3 * HOUR, booked.closesAt);
  const orders = roundsOf(booked, { from: checkedInAt, until: leavesAt }, random).filter(
    ({ createdAt }) => createdAt <= now,
  );
  const reservation: Reservation = {
    ...booked,
    status: 'checked_in',
    checkedInAt,
    arrivedCount: Math.max(1, booked.partySize - random.pick([0, 0, 0, 1, 2])),
    ordersCents: sumOf(orders, (order) => order.totalCents),
  };
  if (leavesAt <= now) {
    const method = random.chance(0.85) ? 'terminal' : 'cash';
    reservation.settlements = [
      { id: 'bill', method, amountCents: tabOf(reservation).outstandingCents, at: leavesAt },
    ];
  }
  return { reservation, orders };
}

/** A booking as the real calls and the sweep would have left it by `now`. */
export function playOut(outing: Outing, random: Random, now: number): DemoBooking {
  const booked = confirmed(outing, random, now);
  const { reservation, orders } =
    outing.fate === 'seated'
      ? seated(booked, random, now)
      : { reservation: outing.fate === 'cancelled' ? cancelled(booked, random) : booked, orders: [] };
  const swept = { ...reservation, status: statusAt(reservation, now) };
  return { reservation: { ...swept, dueAt: nextLapse(swept)?.at ?? null }, orders };
}
