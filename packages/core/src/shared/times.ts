const MINUTES_A_DAY = 24 * 60;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const TYPED_TIME = /^(\d{1,2})[:.,h]?(\d{2})?(?:([ap])\.?m?\.?)?$/;

/** Minutes since midnight of an "HH:mm" time. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The "HH:mm" that a clock shows this many minutes after midnight. It wraps at 24 hours. */
export function timeOf(minutes: number): string {
  const inDay = minutes % MINUTES_A_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Reads "10pm", "10:30 PM", "22.00", "22h30" or "2230" as "HH:mm". Null when it is no time of day. */
export function parseTime(typed: string): string | null {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = TYPED_TIME.exec(text);
  if (!match) return NAMED_TIMES.get(text) ?? null;

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const half = match[3];
  if (minute > 59) return null;
  if (!half) return hour * 60 + minute <= MINUTES_A_DAY ? timeOf(hour * 60 + minute) : null;
  if (hour < 1 || hour > 12) return null;
  return timeOf(((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute);
}
