import { DAY, formatUtc, HOUR, MINUTE, SECOND, utcMidnightOf } from './dates';
import { minutesOf } from './times';
import { wallClockOf } from './zones';

const DATE_STYLES = {
  /** Sat 16 Jan */
  short: 'ddd D MMM',
  /** Sat 16 */
  chip: 'ddd D',
  /** Saturday 16 January */
  long: 'dddd D MMMM',
  /** Saturday */
  weekday: 'dddd',
  /** 16 Jan */
  dayMonth: 'D MMM',
  /** Jan 2027 */
  month: 'MMM YYYY',
  /** 16 Jan 2027 */
  withYear: 'D MMM YYYY',
} as const;

export type DateStyle = keyof typeof DATE_STYLES;

/** Indexed as `hours[].day` is. */
export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function formatDate(date: string, style: DateStyle = 'short'): string {
  return formatUtc(utcMidnightOf(date), DATE_STYLES[style]);
}

/** "23:00" as "11:00 PM". */
export function formatClock(time: string): string {
  return formatUtc(minutesOf(time) * MINUTE, 'h:mm A');
}

/** "10 PM – 4:30 AM" */
export function formatHours({ open, close }: { open: string; close: string }): string {
  return [open, close].map((time) => formatClock(time).replace(':00', '')).join(' – ');
}

/** "11:00 PM" */
export function formatTime(instant: number, timeZone: string): string {
  return formatClock(wallClockOf(instant, timeZone).time);
}

/** "Fri 15 Jan, 11:00 PM", by the calendar. For deadlines and logs. */
export function formatDateTime(instant: number, timeZone: string): string {
  const { date, time } = wallClockOf(instant, timeZone);
  return `${formatDate(date)}, ${formatClock(time)}`;
}

/** "Saturday night, 12:30 AM": the night's own name, also for a time after midnight. */
export function formatNightTime(date: string, instant: number, timeZone: string): string {
  return `${formatDate(date, 'weekday')} night, ${formatTime(instant, timeZone)}`;
}

/** "1 guest", "6 guests" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "42 min", "2 h", "1 h 30 min" */
export function formatDuration(elapsed: number): string {
  const hours = Math.floor(elapsed / HOUR);
  const minutes = Math.floor((elapsed % HOUR) / MINUTE);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "9:05". It shows 0:00 only when no time is left. */
export function formatCountdown(remaining: number): string {
  const seconds = Math.max(0, Math.ceil(remaining / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "just now", "3 min ago", "5 h ago", "2 days ago", "3 months ago" */
export function formatAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  const days = Math.floor(age / DAY);
  if (days < 30) return `${formatCount(days, 'day')} ago`;
  if (days < 365) return `${formatCount(Math.floor(days / 30), 'month')} ago`;
  return `${formatCount(Math.floor(days / 365), 'year')} ago`;
}
