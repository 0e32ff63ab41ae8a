import type { Reservation, ReservationStatus } from '../booking/schema';
import { statusAt } from '../booking/states';
import { billOf } from '../orders/bill';
import type { Pass } from '../party/schema';
import { cleanCode } from '../shared/codes';
import { MINUTE } from '../shared/dates';
import { sumOf } from '../shared/money';
import { matchesSearch } from '../shared/text';
import type { Ticket } from '../tickets/schema';
import { passAdmission, reservationAdmission, ticketAdmission, type Admission } from './admission';
import { partyName } from './bookings';

/** Everyone whom the door expects on a night. */
export interface DoorList {
  bookings: Reservation[];
  tickets: Ticket[];
  passes: Pass[];
}

export type DoorState = 'due' | 'late' | 'seated' | 'finished' | 'no-show' | 'cancelled';

const STATES: Record<ReservationStatus, DoorState> = {
  held: 'due',
  confirmed: 'due',
  checked_in: 'seated',
  completed: 'finished',
  no_show: 'no-show',
  cancelled: 'cancelled',
};

export function doorStateOf(booking: Reservation, now: number): DoorState {
  const state = STATES[statusAt(booking, now)];
  return state === 'due' && now >= booking.arriveAt + MINUTE ? 'late' : state;
}

export function hasTable(state: DoorState): boolean {
  return state !== 'no-show' && state !== 'cancelled';
}

export function hasTab(state: DoorState): boolean {
  return state === 'seated' || state === 'finished';
}

interface NightFigures {
  tablesSold: number;
  guestsIn: number;
  guestsExpected: number;
  ordersCents: number;
  /** What the parties that are in have yet to order. */
  leftToMinimumsCents: number;
  ticketsIn: number;
  ticketsSold: number;
}

export function figuresOf({ bookings, tickets }: DoorList, now: number): NightFigures {
  const sold = bookings.filter((booking) => hasTable(doorStateOf(booking, now)));
  const seated = sold.filter((booking) => hasTab(doorStateOf(booking, now)));
  return {
    tablesSold: sold.length,
    guestsIn: sumOf(sold, (booking) => booking.arrivedCount),
    guestsExpected: sumOf(sold, (booking) => booking.partySize),
    ordersCents: sumOf(seated, (booking) => booking.ordersCents),
    leftToMinimumsCents: sumOf(seated, (booking) => billOf(booking).balanceCents),
    ticketsIn: sumOf(tickets, (ticket) => ticket.arrivedCount),
    ticketsSold: sumOf(tickets, (ticket) => ticket.qty),
  };
}

/** Fewer letters than this are the start of a name, and would match codes by chance. */
const SHORTEST_CODE_SEARCH = 3;

/** Narrows the list to a name, a table or the start of a code. A friend's pass finds their table. */
export function searchList(list: DoorList, typed: string): DoorList {
  const start = cleanCode(typed);
  if (start === '') return list;
  const matchesCode = (code: string): boolean =>
    start.length >= SHORTEST_CODE_SEARCH && code.startsWith(start);
  const passes = list.passes.filter((pass) => matchesCode(pass.code));
  return {
    passes,
    bookings: list.bookings.filter(
      (booking) =>
        matchesCode(booking.checkinCode) ||
        matchesSearch(typed, partyName(booking), booking.tableName) ||
        passes.some((pass) => pass.reservationId === booking.id),
    ),
    tickets: list.tickets.filter(
      (ticket) => matchesCode(ticket.code) || matchesSearch(typed, ticket.holderName),
    ),
  };
}

/** Looks a code up with no server. */
export function findInList({ bookings, tickets, passes }: DoorList, typed: string): Admission | undefined {
  const code = cleanCode(typed);
  const pass = passes.find((each) => each.code === code);
  const booking = bookings.find((each) => each.checkinCode === code || each.id === pass?.reservationId);
  if (booking && pass)
    return passAdmission(booking, { name: `Friend of ${partyName(booking)}`, arrivedAt: null });
  if (booking) return reservationAdmission(booking);
  const ticket = tickets.find((each) => each.code === code);
  return ticket && ticketAdmission(ticket);
}

/** Bookings by arrival, with "now" in its place if `now` is given. */
export function timelineOf(bookings: Reservation[], now: number | null): (Reservation | 'now')[] {
  const ordered = [...bookings].sort((a, b) => a.arriveAt - b.arriveAt || a.createdAt - b.createdAt);
  if (now === null || ordered.length === 0) return ordered;
  const due = ordered.filter((booking) => booking.arriveAt <= now);
  return [...due, 'now', ...ordered.slice(due.length)];
}
