import type { Reservation } from '@banquette/core/booking/schema';
import { hasTab } from '@banquette/core/orders/tab';
import { reservations } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';

/** A seated party's reservation. It is read without a lock, since several tablets may serve one table. */
export async function peekTab(work: Work, reservationId: string): Promise<Reservation> {
  const [reservation = refuse('not-found')] = await work.peek(reservations().doc(reservationId));
  return hasTab(reservation) ? reservation : refuse('not-seated');
}
