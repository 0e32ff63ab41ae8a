import type { Reservation } from '@banquette/core/booking/schema';
import { noShowAt } from '@banquette/core/booking/states';
import { hasTab, type DoorState } from '@banquette/core/door/tonight';
import { headcountOf } from '@banquette/core/door/verdict';
import { formatCount, formatDuration, formatTime } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { TagTone } from '@/components/ui/Tag';

interface StateLook {
  label: string;
  tone: TagTone;
}

/** In the order of the filters. */
export const STATE_LOOKS: Record<DoorState, StateLook> = {
  due: { label: 'Due', tone: 'info' },
  late: { label: 'Late', tone: 'danger' },
  seated: { label: 'Seated', tone: 'success' },
  finished: { label: 'Completed', tone: 'neutral' },
  'no-show': { label: 'No-show', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function tagOf(booking: Reservation, state: DoorState, now: number): StateLook {
  const look = STATE_LOOKS[state];
  return state === 'late' ? { ...look, label: `${formatDuration(now - booking.arriveAt)} late` } : look;
}

/** "11:00". Within one night nobody needs the AM or PM. */
export function shortTime(instant: number, timeZone: string): string {
  return formatTime(instant, timeZone).replace(/ .M$/, '');
}

/** The one thing worth knowing about a booking at a glance, after its table and size. */
function remarkOn(booking: Reservation, state: DoorState): string {
  const { venue, note } = booking;
  const expected = state === 'due' || state === 'late';
  if (state === 'late') return `No-show at ${shortTime(noShowAt(booking), venue.timeZone)}`;
  return note || (expected ? `Min. ${formatMoney(booking.minSpendCents, booking.currency)}` : '');
}

export function summaryOf(booking: Reservation, state: DoorState): string {
  const { tableName, arrivedCount, partySize: size } = booking;
  const people = hasTab(state) ? headcountOf({ arrivedCount, size }) : formatCount(size, 'guest');
  return [tableName, people, remarkOn(booking, state)].filter(Boolean).join(' · ');
}
