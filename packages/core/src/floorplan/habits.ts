import type { Reservation } from '../booking/schema';
import type { ArrivalOption } from '../nights/night';
import { minutesOf } from '../shared/times';
import { wallClockOf } from '../shared/zones';
import type { Taste } from './offers';

export interface Habits extends Taste {
  partySize: number | null;
  arriveTime: string | null;
}

export type PastBooking = Pick<
  Reservation,
  'venueId' | 'status' | 'partySize' | 'arriveAt' | 'zone' | 'currency' | 'minSpendCents'
> & { venue: { timeZone: string } };

/** The commonest value. Of equals, the first. */
function usual<Value>(values: Value[]): Value | null {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))] ?? null;
}

function median(values: number[]): number | null {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? null;
}

/** How a guest usually books, from their bookings, newest first. Zones count at this venue alone. */
export function habitsOf(history: PastBooking[], venue: { id: string; currency: string }): Habits {
  const kept = history.filter(({ status }) => status !== 'held' && status !== 'cancelled');
  return {
    partySize: usual(kept.map((booking) => booking.partySize)),
    arriveTime: usual(kept.map((booking) => wallClockOf(booking.arriveAt, booking.venue.timeZone).time)),
    zone: usual(kept.filter(({ venueId }) => venueId === venue.id).map((booking) => booking.zone)),
    minimumEachCents: median(
      kept
        .filter(({ currency }) => currency === venue.currency)
        .map((booking) => booking.minSpendCents / booking.partySize),
    ),
  };
}

const MINUTES_A_DAY = 24 * 60;

/** The arrival on offer that is nearest on the clock face to a wished time, or the earliest. */
export function nearestArrival(options: ArrivalOption[], time: string | null): ArrivalOption | undefined {
  if (time === null) return options[0];
  const distances = options.map((option) => {
    const minutes = Math.abs(minutesOf(option.time) - minutesOf(time));
    return Math.min(minutes, MINUTES_A_DAY - minutes);
  });
  return options[distances.indexOf(Math.min(...distances))];
}
