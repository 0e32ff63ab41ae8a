import { dateOfInstant } from '../nights/night';
import { addDays } from '../shared/dates';
import { formatDate } from '../shared/format';

/** "Tonight" for a whole city, whose venues close at different hours: it lasts until dawn. */
export function tonightIn(timeZone: string, now: number): string {
  return dateOfInstant({ timeZone, hours: [], specialNights: {}, bookingWindowDays: 0 }, now);
}

export function nightName(date: string, tonight: string): string {
  if (date === tonight) return 'Tonight';
  return date === addDays(tonight, 1) ? 'Tomorrow' : formatDate(date);
}

/** For the end of a sentence: "tonight", "on Sat 16 Jan". */
export function nightPhrase(date: string, tonight: string): string {
  const name = nightName(date, tonight);
  return name === formatDate(date) ? `on ${name}` : name.toLowerCase();
}
