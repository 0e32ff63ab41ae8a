import type { Price, Table } from '../floorplan/schema';
import { arrivalOptions, dateProblem } from '../nights/night';
import { weekdayOf } from '../shared/dates';
import type { Venue } from '../venues/schema';

type Priced = Price & Pick<Table, 'weekdayPrices' | 'datePrices'>;

/** Date beats weekday beats base. */
export function priceOn(table: Priced, date: string): Price {
  const { minSpendCents, depositCents } =
    table.datePrices[date] ?? table.weekdayPrices[weekdayOf(date)] ?? table;
  return { minSpendCents, depositCents };
}

type BookingProblem =
  'venue-unavailable' | 'table-unavailable' | 'party-too-large' | ReturnType<typeof dateProblem>;

/** Why a party cannot have a table on a night, its slot aside. */
export function bookingProblem(
  venue: Venue,
  table: Table,
  wish: { date: string; partySize: number },
  now: number,
): BookingProblem {
  if (venue.status !== 'published') return 'venue-unavailable';
  if (!table.active) return 'table-unavailable';
  if (wish.partySize > table.capacity) return 'party-too-large';
  return dateProblem(venue, wish.date, now);
}

/** The instant of an arrival time that is on offer, or of the earliest when none is named. */
export function arrivalAt(
  venue: Venue,
  date: string,
  time: string | undefined,
  now: number,
): number | undefined {
  return arrivalOptions(venue, date, now).find((option) => time === undefined || option.time === time)?.at;
}
