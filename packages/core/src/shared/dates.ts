import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Formats a UTC reading with a dayjs pattern. The device's own zone plays no part. */
export function formatUtc(reading: number, pattern: string): string {
  return dayjs.utc(reading).format(pattern);
}

/** A date (YYYY-MM-DD) has no zone, so its sums are done at UTC midnight, where no clock changes. */
export function utcMidnightOf(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: string, days: number): string {
  return new Date(utcMidnightOf(date) + days * DAY).toISOString().slice(0, 10);
}

/** 0 for Sunday. */
export function weekdayOf(date: string): number {
  return new Date(utcMidnightOf(date)).getUTCDay();
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: string, to: string): number {
  return (utcMidnightOf(to) - utcMidnightOf(from)) / DAY;
}

/** Every date from `from` to `to`, both included. */
export function datesBetween(from: string, to: string): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}
