import type { Reservation } from '../booking/schema';
import { addDays } from '../shared/dates';
import { nightOf, type Night, type Schedule } from './night';

export const MAX_SPECIAL_NIGHTS = 120;

/** A week, so that last weekend still opens on Tonight with the hours that it had. */
const DAYS_KEPT = 7;

/** Sets or clears one date, and drops those long past so that the document never grows. */
export function withDate<Value>(
  byDate: Record<string, Value>,
  date: string,
  value: Value | null | undefined,
  today: string,
): Record<string, Value> {
  const oldest = addDays(today, -DAYS_KEPT);
  const kept = Object.entries(byDate).filter(([other]) => other !== date && other >= oldest);
  return Object.fromEntries(value ? [...kept, [date, value]] : kept);
}

export function datesAhead(byDate: Record<string, unknown>, today: string): string[] {
  return Object.keys(byDate)
    .filter((date) => date >= today)
    .sort();
}

/** A table is locked night by night, so two nights that overlapped could sell it twice. */
export function overlapsNeighbours(schedule: Schedule, date: string): boolean {
  const [before, night, after] = [-1, 0, 1].map((days) => nightOf(schedule, addDays(date, days)));
  if (!night) return false;
  return night.opensAt < (before?.closesAt ?? 0) || night.closesAt > (after?.opensAt ?? Infinity);
}

/** Whether a booking cannot stand once its night has these hours, or is closed. */
export function isShutOut(
  { status, arriveAt }: Pick<Reservation, 'status' | 'arriveAt'>,
  night: Night | null,
): boolean {
  if (!night) return true;
  return status !== 'checked_in' && (arriveAt < night.opensAt || arriveAt >= night.closesAt);
}
