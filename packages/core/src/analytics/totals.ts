import type { Reservation } from '../booking/schema';
import { billOf } from '../orders/bill';
import { linesOf } from '../orders/lines';
import type { Order } from '../orders/schema';
import { hasTab } from '../orders/tab';
import { sumOf } from '../shared/money';
import type { Ticket } from '../tickets/schema';
import type { Counts, NightTotals, Share } from './schema';

export interface NightRecords {
  reservations: readonly Reservation[];
  orders: readonly Pick<Order, 'items' | 'adjustments'>[];
  tickets: readonly Pick<Ticket, 'status' | 'qty' | 'totalCents'>[];
}

export function addCounts(parts: readonly Partial<Counts>[]): Counts {
  const total = (key: keyof Counts): number => sumOf(parts, (part) => part[key] ?? 0);
  return {
    bookings: total('bookings'),
    seated: total('seated'),
    noShows: total('noShows'),
    covers: total('covers'),
    metMinimum: total('metMinimum'),
    ordersCents: total('ordersCents'),
    shortfallCents: total('shortfallCents'),
    forfeitedCents: total('forfeitedCents'),
    ticketsSold: total('ticketsSold'),
    ticketCents: total('ticketCents'),
  };
}

/** Rows of the same name together, the largest amount first. */
export function addShares(shares: readonly Share[]): Share[] {
  const byName = new Map<string, Share>();
  for (const { name, count, cents } of shares) {
    const sum = byName.get(name);
    byName.set(name, { name, count: count + (sum?.count ?? 0), cents: cents + (sum?.cents ?? 0) });
  }
  return [...byName.values()]
    .filter(({ count, cents }) => count > 0 || cents > 0)
    .sort((a, b) => b.cents - a.cents || (a.name < b.name ? -1 : 1));
}

/** What tables earned, without service and tax. Tickets are a line of their own. */
export function revenueOf(counts: Counts): number {
  return counts.ordersCents + counts.shortfallCents + counts.forfeitedCents;
}

/** A seated party's deposit is inside its bill, so a deposit counts by itself only when it is forfeited. */
export function countReservation(reservation: Reservation): Counts {
  const { status, ordersCents, depositHeldCents } = reservation;
  if (hasTab(reservation)) {
    const shortfallCents = billOf(reservation).balanceCents;
    const metMinimum = shortfallCents === 0 ? 1 : 0;
    return addCounts([
      { bookings: 1, seated: 1, covers: reservation.arrivedCount, metMinimum, ordersCents, shortfallCents },
    ]);
  }
  if (status === 'no_show') return addCounts([{ bookings: 1, noShows: 1, forfeitedCents: depositHeldCents }]);
  if (status === 'cancelled') return addCounts([{ forfeitedCents: depositHeldCents }]);
  return addCounts([{ bookings: status === 'confirmed' ? 1 : 0 }]);
}

export function countNight(date: string, { reservations, orders, tickets }: NightRecords): NightTotals {
  const tables = reservations.map((reservation) => ({
    zone: reservation.zone,
    ...countReservation(reservation),
  }));
  const sales = tickets
    .filter(({ status }) => status === 'paid' || status === 'used')
    .map(({ qty, totalCents }) => ({ ticketsSold: qty, ticketCents: totalCents }));
  return {
    date,
    ...addCounts([...tables, ...sales]),
    zones: addShares(
      tables.map((table) => ({ name: table.zone, count: table.bookings, cents: revenueOf(table) })),
    ),
    items: addShares(
      orders
        .flatMap(linesOf)
        .map((line) => ({ name: line.name, count: line.chargedQty, cents: line.chargedCents })),
    ),
  };
}
