import type { Reservation } from '../booking/schema';
import { HOUR } from '../shared/dates';
import { formatDateTime, formatTime } from '../shared/format';
import { formatMoney } from '../shared/money';

const BEFORE_REFUND_ENDS = 3 * HOUR;
const BEFORE_ARRIVAL = 2 * HOUR;

export interface Reminder {
  id: string;
  title: string;
  body: string;
  path: string;
  deliverAt: number;
}

export type RemindedBooking = Pick<
  Reservation,
  'id' | 'status' | 'hostId' | 'tableName' | 'arriveAt' | 'refundUntil' | 'depositHeldCents' | 'currency'
> & { venue: Pick<Reservation['venue'], 'name' | 'timeZone'> };

/** The reminders still to come for one member of a party. Only the host can cancel, so only they hear of the refund. */
export function remindersFor(booking: RemindedBooking, userId: string, now: number): Reminder[] {
  if (booking.status !== 'confirmed') return [];
  const { id, venue, arriveAt, refundUntil, depositHeldCents, currency } = booking;
  const path = `/reservation/${id}`;
  const arrival: Reminder = {
    id: `${id}:arrival`,
    title: `Tonight at ${venue.name}`,
    body: `Table ${booking.tableName} is yours from ${formatTime(arriveAt, venue.timeZone)}. Have your code ready at the door.`,
    path,
    deliverAt: arriveAt - BEFORE_ARRIVAL,
  };
  const refund: Reminder = {
    id: `${id}:refund`,
    title: `Still going to ${venue.name}?`,
    body: `Your ${formatMoney(depositHeldCents, currency)} deposit is refundable until ${formatDateTime(refundUntil, venue.timeZone)}.`,
    path,
    deliverAt: refundUntil - BEFORE_REFUND_ENDS,
  };
  const canLoseDeposit = booking.hostId === userId && depositHeldCents > 0;
  return (canLoseDeposit ? [refund, arrival] : [arrival]).filter(({ deliverAt }) => deliverAt > now);
}
