import { currentDate, nightOf, type Schedule } from '../nights/night';
import { addDays, datesBetween, daysBetween } from '../shared/dates';
import { formatDate } from '../shared/format';
import type { Range } from './schema';

export type Step = 'night' | 'week' | 'month';

export function nightsIn({ from, to }: Range): number {
  return daysBetween(from, to) + 1;
}

export function rangeEnding(to: string, nights: number): Range {
  return { from: addDays(to, 1 - nights), to };
}

/** The night that opened last, looking back a week: the one that a manager reads next morning. */
export function latestNight(schedule: Schedule, now: number): string {
  const today = currentDate(schedule, now);
  const hasOpened = (date: string): boolean => (nightOf(schedule, date)?.opensAt ?? Infinity) <= now;
  return datesBetween(addDays(today, -7), today).filter(hasOpened).pop() ?? today;
}

export function shiftBack({ from, to }: Range, nights: number): Range {
  return { from: addDays(from, -nights), to: addDays(to, -nights) };
}

/** As many nights again, ending the night before. */
export function periodBefore(range: Range): Range {
  return shiftBack(range, nightsIn(range));
}

/** How much one bar of a chart covers, so that bars stay wide enough to read. */
export function stepOf(range: Range): Step {
  if (nightsIn(range) <= 31) return 'night';
  return nightsIn(range) <= 26 * 7 ? 'week' : 'month';
}

/** The range cut into steps. Weeks count from its first night, and months follow the calendar. */
export function splitRange(range: Range): Range[] {
  const step = stepOf(range);
  const starts = datesBetween(range.from, range.to).filter(
    (date, index) =>
      index === 0 || step === 'night' || (step === 'week' ? index % 7 === 0 : date.endsWith('-01')),
  );
  return starts.map((from, index) => {
    const next = starts[index + 1];
    return { from, to: next ? addDays(next, -1) : range.to };
  });
}

/** "Sat 16 Jan", "10 Jan – 16 Jan 2027" or "20 Dec 2026 – 16 Jan 2027" */
export function formatRange({ from, to }: Range): string {
  if (from === to) return formatDate(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'dayMonth' : 'withYear')} – ${formatDate(to, 'withYear')}`;
}
