import { HOUR, MINUTE } from '../shared/dates';
import type { Reservation, ReservationStatus, Slot } from './schema';

export const HOLD_MS = 10 * MINUTE;

const MOVES: Record<ReservationStatus, ReservationStatus[]> = {
  held: ['confirmed', 'cancelled'],
  confirmed: ['checked_in', 'cancelled', 'no_show'],
  checked_in: ['completed', 'confirmed'],
  no_show: ['checked_in'],
  completed: [],
  cancelled: [],
};

export function canMove(
  { status, closesAt, ordersCents }: Pick<Reservation, 'status' | 'closesAt' | 'ordersCents'>,
  to: ReservationStatus,
  now: number,
): boolean {
  if (!MOVES[status].includes(to)) return false;
  // The two corrections at the door are open on the night itself.
  if (status === 'no_show') return now < closesAt;
  if (status === 'checked_in' && to === 'confirmed') return now < closesAt && ordersCents === 0;
  return true;
}

/** The statuses in which a reservation keeps its table. */
export const LIVE_STATUSES: ReservationStatus[] = ['held', 'confirmed', 'checked_in'];

export function isLive(status: ReservationStatus): boolean {
  return LIVE_STATUSES.includes(status);
}

export function isLiveHold(hold: { status: string; holdExpiresAt: number | null }, now: number): boolean {
  return hold.status === 'held' && now < (hold.holdExpiresAt ?? 0);
}

export function noShowAt({ arriveAt }: Pick<Reservation, 'arriveAt'>): number {
  return arriveAt + 2 * HOUR;
}

type Timed = Pick<Reservation, 'status' | 'holdExpiresAt' | 'arriveAt' | 'closesAt'>;

/** What time alone does to a reservation next. */
export function nextLapse(reservation: Timed): { to: ReservationStatus; at: number } | null {
  switch (reservation.status) {
    case 'held':
      return { to: 'cancelled', at: reservation.holdExpiresAt ?? 0 };
    case 'confirmed':
      return { to: 'no_show', at: noShowAt(reservation) };
    case 'checked_in':
      return { to: 'completed', at: reservation.closesAt };
    default:
      return null;
  }
}

/** The status at an instant, whether or not the sweep has written it yet. */
export function statusAt(reservation: Timed, now: number): ReservationStatus {
  const lapse = nextLapse(reservation);
  return lapse && lapse.at <= now ? lapse.to : reservation.status;
}

/** The slot of a reservation that keeps its table. */
export function slotOf({ date, tableId, status, holdExpiresAt, claim }: Reservation): Slot {
  return { date, tableId, state: status === 'held' ? 'held' : 'booked', holdExpiresAt, claim };
}
