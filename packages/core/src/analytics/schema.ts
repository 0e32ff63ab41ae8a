import * as z from 'zod';
import { dateSchema } from '../contract/fields';
import { daysBetween } from '../shared/dates';

export const MAX_RANGE_NIGHTS = 3 * 366;

/** The nights from one date to another, both included. */
export const rangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last night is before the first.' })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_RANGE_NIGHTS, {
    path: ['from'],
    error: 'Choose at most three years at a time.',
  });
export type Range = z.infer<typeof rangeSchema>;

/** Sums alone, so that any number of nights can be added up. Averages are taken afterwards. */
export interface Counts {
  bookings: number;
  seated: number;
  noShows: number;
  covers: number;
  metMinimum: number;
  ordersCents: number;
  shortfallCents: number;
  forfeitedCents: number;
  ticketsSold: number;
  ticketCents: number;
}

/** One row of a ranking: a zone or weekday with its bookings, or a menu item with the quantity sold. */
export interface Share {
  name: string;
  count: number;
  cents: number;
}

/** `venues/{venueId}/nightTotals/{date}` */
export interface NightTotals extends Counts {
  date: string;
  zones: Share[];
  items: Share[];
}
