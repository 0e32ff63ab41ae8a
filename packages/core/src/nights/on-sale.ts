import type { Venue } from '../venues/schema';
import { arrivalOptions, bookableDates, dateProblem, nightOf, type DateProblem, type Night } from './night';

export type OffSale = DateProblem | 'venue-unavailable';

/** The night, for as long as a table on it can be held. Otherwise, why not. */
export function nightOnSale(venue: Venue, date: string, now: number): Night | OffSale {
  if (venue.status !== 'published') return 'venue-unavailable';
  const night = arrivalOptions(venue, date, now).length > 0 ? nightOf(venue, date) : null;
  return dateProblem(venue, date, now) ?? night ?? 'date-past';
}

/** The bookable nights, without one that is still open but past its last arrival. */
export function datesOnSale(venue: Venue, now: number): string[] {
  return bookableDates(venue, now).filter(
    (date, index) => index > 0 || arrivalOptions(venue, date, now).length > 0,
  );
}
