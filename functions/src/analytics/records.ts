import type { Range } from '@banquette/core/analytics/schema';
import type { Reservation } from '@banquette/core/booking/schema';
import type { Order } from '@banquette/core/orders/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { Query } from 'firebase-admin/firestore';
import { reservations, tickets } from '../kernel/collections';
import { pagesOf } from '../kernel/pages';
import { allOrders } from '../orders/collections';

/** Some nights of one venue: few enough to hold in memory. */
type Nights = Range & { venueId: string };

async function readNights<T>(source: Query<T>, { venueId, from, to }: Nights): Promise<T[]> {
  // Paged by fields that never change, so that a write between two pages cannot repeat or hide a row.
  const query = source
    .where('venueId', '==', venueId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('createdAt');
  const rows: T[] = [];
  for await (const docs of pagesOf(query)) rows.push(...docs.map((doc) => doc.data()));
  return rows;
}

export const reservationsOn = (nights: Nights): Promise<Reservation[]> => readNights(reservations(), nights);
export const ordersOn = (nights: Nights): Promise<Order[]> => readNights(allOrders(), nights);
export const ticketsOn = (nights: Nights): Promise<Ticket[]> => readNights(tickets(), nights);
