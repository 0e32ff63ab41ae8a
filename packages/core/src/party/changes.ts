import { refundDeadline } from '../booking/refund';
import type { Reservation } from '../booking/schema';
import { statusAt } from '../booking/states';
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

/** The later arrival that waits for the venue's answer, if there is one. */
export function pendingLateTime(reservation: Reservation, now: number): number | null {
  const { runningLate } = reservation;
  return runningLate?.state === 'asked' && statusAt(reservation, now) === 'confirmed'
    ? runningLate.arriveAt
    : null;
}

export function canChangeArrival({ status, opensAt }: Reservation, now: number): boolean {
  return status === 'confirmed' && now < opensAt;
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

/** The party cannot be smaller than the people who have joined it or come in. */
export function smallestParty({ partyIds, arrivedCount }: Reservation): number {
  return Math.max(partyIds.length, arrivedCount);
}
