import { refundDeadline } from '../booking/refund';
import type { Reservation } from '../booking/schema';
import { arrivalOptions, type ArrivalOption } from '../nights/night';
import { wallClockOf } from '../shared/zones';

type BookedNight = Pick<Reservation, 'date' | 'opensAt' | 'closesAt' | 'venue'>;

/** The arrival times still to come, within the hours that the booking was made for. */
export function arrivalChoices(
  { date, opensAt, closesAt, venue }: BookedNight,
  now: number,
): ArrivalOption[] {
  const { timeZone } = venue;
  const hours = { open: wallClockOf(opensAt, timeZone).time, close: wallClockOf(closesAt, timeZone).time };
  const night = { timeZone, hours: [], specialNights: { [date]: { name: '', hours } }, bookingWindowDays: 0 };
  return arrivalOptions(night, date, now);
}

/** The times that a host who is running late can ask for. */
export function lateChoices(reservation: Reservation, now: number): ArrivalOption[] {
  return arrivalChoices(reservation, now).filter(({ at }) => at > reservation.arriveAt);
}

export function canChangeArrival({ opensAt }: Pick<Reservation, 'opensAt'>, now: number): boolean {
  return now < opensAt;
}

/** The deadline follows the arrival time, but one that has passed never comes back. */
export function refundUntilAfterMove(
  { refundUntil, cancelHours }: Pick<Reservation, 'refundUntil' | 'cancelHours'>,
  arriveAt: number,
  now: number,
): number {
  const moved = refundDeadline(arriveAt, cancelHours);
  return now > refundUntil ? Math.min(moved, refundUntil) : moved;
}

/** The party cannot be smaller than the people already on it. */
export function smallestParty({ partyIds }: Pick<Reservation, 'partyIds'>): number {
  return Math.max(1, partyIds.length);
}
