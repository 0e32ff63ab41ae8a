import type { Order } from '@banquette/core/orders/schema';
import { limit, orderBy, query, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

/** Far more rounds than a table orders in a night. The bill itself comes from the reservation. */
const ROUNDS_LISTED = 500;

/** Newest first. */
export function ordersOf(db: Firestore, reservationId: string): Query<Order> {
  return query(
    collectionOf<Order>(db, `reservations/${reservationId}/orders`),
    orderBy('createdAt', 'desc'),
    limit(ROUNDS_LISTED),
  );
}
