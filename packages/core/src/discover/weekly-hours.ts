import { formatHours, WEEKDAYS } from '../shared/format';
import type { Venue } from '../venues/schema';

/** From Monday, so that a weekend is one run of nights. */
const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** Opening hours with runs of like nights joined: "Thu – Sat", "10 PM – 4 AM". */
export function weeklyHours(hours: Venue['hours']): { nights: string; hours: string }[] {
  const runs: { names: string[]; hours: string | undefined }[] = [];
  for (const day of WEEK) {
    const opening = hours.find((each) => each.day === day);
    const shown = opening && formatHours(opening);
    if (runs.length === 0 || runs.at(-1)?.hours !== shown) runs.push({ names: [], hours: shown });
    runs.at(-1)?.names.push(WEEKDAYS[day]?.slice(0, 3) ?? '');
  }
  return runs.flatMap(({ names, hours: shown }) => {
    const span = [...new Set([names[0], names.at(-1)])].join(' – ');
    return shown ? { nights: names.length === WEEK.length ? 'Every night' : span, hours: shown } : [];
  });
}
