import { HOUR } from '../shared/dates';
import type { Reservation } from './schema';

/** Hours are elapsed, so a change of clocks moves the deadline on the wall. */
export function refundDeadline(arriveAt: number, cancelHours: number): number {
  return arriveAt - cancelHours * HOUR;
}

/** What cancelling now gives back. A venue that guests can no longer book keeps nothing. */
export function refundOnCancel(
  reservation: Pick<Reservation, 'refundUntil' | 'depositHeldCents'>,
  venueIsPublished: boolean,
  now: number,
): number {
  return now <= reservation.refundUntil || !venueIsPublished ? reservation.depositHeldCents : 0;
}
