import type { Reservation, ReservationStatus } from '@banquette/core/booking/schema';
import { noShowAt } from '@banquette/core/booking/states';
import { formatDate, formatDateTime, formatTime } from '@banquette/core/shared/format';
import { wallClockOf } from '@banquette/core/shared/zones';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { TagTone } from '@/components/ui/Tag';

export interface StatusTag {
  label: string;
  tone: TagTone;
}

export const RESERVATION_TAGS: Record<ReservationStatus, StatusTag> = {
  held: { label: 'Held', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  checked_in: { label: 'Checked in', tone: 'info' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  no_show: { label: 'No-show', tone: 'warning' },
};

export const TICKET_TAGS: Record<Ticket['status'], StatusTag> = {
  held: { label: 'Held', tone: 'warning' },
  released: { label: 'Not paid', tone: 'neutral' },
  paid: { label: 'Confirmed', tone: 'success' },
  used: { label: 'Used', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'danger' },
};

/** "Sat 16 Jan · 11:00 PM". After midnight the date is still the night's, and says so. */
export function nightAndTime(date: string, instant: number, timeZone: string): string {
  const afterMidnight = wallClockOf(instant, timeZone).date !== date;
  return `${afterMidnight ? 'Night of ' : ''}${formatDate(date)} · ${formatTime(instant, timeZone)}`;
}

export function refundTerm(
  { refundUntil, venue }: Pick<Reservation, 'refundUntil' | 'venue'>,
  now: number,
): string {
  return now <= refundUntil
    ? `Refundable until ${formatDateTime(refundUntil, venue.timeZone)}`
    : 'Non-refundable';
}

export function keptUntil(reservation: Reservation): string {
  const until = Math.min(noShowAt(reservation), reservation.closesAt);
  return `Your table is kept until ${formatTime(until, reservation.venue.timeZone)}.`;
}
