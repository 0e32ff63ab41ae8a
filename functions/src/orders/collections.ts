import type { Order } from '@banquette/core/orders/schema';
import { getFirestore, type CollectionReference, type Query } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';

export const ordersOf = (reservationId: string): CollectionReference<Order> =>
  collection(`reservations/${reservationId}/orders`);

export const allOrders = (): Query<Order> =>
  getFirestore().collectionGroup('orders') as Query as Query<Order>;
