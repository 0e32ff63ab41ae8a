import { addDays, datesBetween, daysBetween, MINUTE, weekdayOf } from '../shared/dates';
import { minutesOf, timeOf } from '../shared/times';
import { instantOf, wallClockOf } from '../shared/zones';

export type Hours = { open: string; close: string };

/** The part of a venue that says when it is open. A special night with no hours is closed. */
export type Schedule = {
  timeZone: string;
  hours: ({ day: number } & Hours)[];
  specialNights: Record<string, { name: string; hours: Hours | null }>;
  bookingWindowDays: number;
};

/** A night is named by the date on which it opens. */
export type Night = { date: string; opensAt: number; closesAt: number };
export type ArrivalOption = { time: string; at: number };
export type DateProblem = 'date-past' | 'date-too-far' | 'venue-closed';

const ARRIVAL_STEP_MINUTES = 30;
const STEPS_A_DAY = (24 * 60) / ARRIVAL_STEP_MINUTES;
const DAWN = '06:00';

/** The wall-clock hours of a date, or null when the venue is closed. Date beats weekday. */
export function hoursOn(schedule: Schedule, date: string): Hours | null {
  const special = schedule.specialNights[date];
  if (special) return special.hours;
  const weekday = weekdayOf(date);
  return schedule.hours.find(({ day }) => day === weekday) ?? null;
}

export function nightOf(schedule: Schedule, date: string): Night | null {
  const hours = hoursOn(schedule, date);
  if (!hours) return null;
  const closingDate = hours.close <= hours.open ? addDays(date, 1) : date;
  return {
    date,
    opensAt: instantOf(date, hours.open, schedule.timeZone),
    closesAt: instantOf(closingDate, hours.close, schedule.timeZone),
  };
}

/** "Today": the night that is still open, else the venue's calendar day. */
export function currentDate(schedule: Schedule, now: number): string {
  const { date } = wallClockOf(now, schedule.timeZone);
  const lastNight = nightOf(schedule, addDays(date, -1));
  return lastNight && now < lastNight.closesAt ? lastNight.date : date;
}

/**
 * The night that something planned belongs to. The small hours count for the night before, even past
 * its usual close, unless the venue opens in them.
 */
export function dateOfInstant(schedule: Schedule, instant: number): string {
  const { date, time } = wallClockOf(instant, schedule.timeZone);
  const opensBeforeDawn = (hoursOn(schedule, date)?.open ?? DAWN) < DAWN;
  return time < DAWN && !opensBeforeDawn ? addDays(date, -1) : currentDate(schedule, instant);
}

/** Half-hour steps from opening until half an hour before close, those still to come. */
export function arrivalOptions(schedule: Schedule, date: string, now: number): ArrivalOption[] {
  const hours = hoursOn(schedule, date);
  const night = nightOf(schedule, date);
  if (!hours || !night) return [];

  const lastArrival = night.closesAt - ARRIVAL_STEP_MINUTES * MINUTE;
  const nextDate = addDays(date, 1);
  const options: ArrivalOption[] = [];
  for (let step = 0; step < STEPS_A_DAY; step += 1) {
    const time = timeOf(minutesOf(hours.open) + step * ARRIVAL_STEP_MINUTES);
    const at = instantOf(time < hours.open ? nextDate : date, time, schedule.timeZone);
    const skippedByClockChange = wallClockOf(at, schedule.timeZone).time !== time;
    if (skippedByClockChange) continue;
    if (at > lastArrival) break;
    if (at > now) options.push({ time, at });
  }
  return options;
}

/** Why a date cannot be booked, or null when it can. */
export function dateProblem(schedule: Schedule, date: string, now: number): DateProblem | null {
  const daysAhead = daysBetween(currentDate(schedule, now), date);
  if (daysAhead < 0) return 'date-past';
  if (daysAhead > schedule.bookingWindowDays) return 'date-too-far';
  const night = nightOf(schedule, date);
  if (!night) return 'venue-closed';
  // A night that closes before midnight is over while its date is still today.
  return night.closesAt <= now ? 'date-past' : null;
}

/** The open nights inside the booking window, soonest first. */
export function bookableDates(schedule: Schedule, now: number): string[] {
  const today = currentDate(schedule, now);
  return datesBetween(today, addDays(today, schedule.bookingWindowDays)).filter((date) =>
    date === today ? dateProblem(schedule, date, now) === null : hoursOn(schedule, date) !== null,
  );
}
