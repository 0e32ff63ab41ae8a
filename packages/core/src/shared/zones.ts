import { DAY, MINUTE, utcMidnightOf } from './dates';
import { memoize } from './memoize';
import { minutesOf } from './times';

export type WallClock = { date: string; time: string };

const clockIn = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** How many milliseconds the zone's clocks are ahead of UTC at an instant. */
export function offsetOf(instant: number, timeZone: string): number {
  // Hermes's `formatToParts` is unreliable on iOS, so the digits are read from the plain text.
  const digits = clockIn(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = digits.map(Number);
  // Some engines write midnight as hour 24 of the new day.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE) * MINUTE;
}

/** What a calendar and a clock in the zone show at an instant. */
export function wallClockOf(instant: number, timeZone: string): WallClock {
  const reading = new Date(instant + offsetOf(instant, timeZone)).toISOString();
  return { date: reading.slice(0, 10), time: reading.slice(11, 16) };
}

/**
 * The instant at which the zone's clocks show a date and time. A time that happens twice is the first
 * one. A time that the clocks skip moves forward with them, so 02:30 becomes 03:30.
 */
export function instantOf(date: string, time: string, timeZone: string): number {
  const reading = utcMidnightOf(date) + minutesOf(time) * MINUTE;
  const before = reading - offsetOf(reading - DAY, timeZone);
  const after = reading - offsetOf(reading + DAY, timeZone);
  if (before === after) return before;
  return [before, after].find((instant) => instant + offsetOf(instant, timeZone) === reading) ?? before;
}
