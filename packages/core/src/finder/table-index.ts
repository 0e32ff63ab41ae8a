import { allInEach } from '../orders/bill';
import { weekdayOf } from '../shared/dates';
import type { Venue } from '../venues/schema';
import type { TableKind } from './summaries';

/**
 * `tableIndex/{venueId}_{n}`: the least that a venue can cost some parties on some weekdays. A venue has one entry
 * for any weekday and party size, so a query walks a city's venues from the cheapest up.
 */
export interface IndexEntry {
  id: string;
  venueId: string;
  city: string;
  fits: string[];
  /** All-in, for the whole party. No table that the entry stands for is cheaper. */
  lowestCents: number;
}

export function fitKey(weekday: number, partySize: number): string {
  return `${weekday}:${partySize}`;
}

export function entryId(venueId: string, index: number): string {
  return `${venueId}_${index}`;
}

function openWeekdays({ hours, specialNights }: Venue): Set<number> {
  const openDates = Object.keys(specialNights).filter((date) => specialNights[date]?.hours);
  return new Set([...hours.map(({ day }) => day), ...openDates.map(weekdayOf)]);
}

function lowestMinimum(kind: TableKind, weekday: number): number {
  const special = Object.entries(kind.datePrices).filter(([date]) => weekdayOf(date) === weekday);
  const prices = [kind.weekdayPrices[weekday] ?? kind, ...special.map(([, price]) => price)];
  return Math.min(...prices.map((price) => price.minSpendCents));
}

export function indexEntries(venue: Venue, kinds: TableKind[]): IndexEntry[] {
  const { id: venueId, city, servicePercent, taxPercent } = venue;
  const largest = Math.max(0, ...kinds.map(({ capacity }) => capacity));
  const fitsByMinimum = new Map<number, string[]>();
  for (const weekday of openWeekdays(venue)) {
    let minimum = Infinity;
    for (let partySize = largest; partySize > 0; partySize--) {
      const justFitting = kinds.filter(({ capacity }) => capacity === partySize);
      minimum = Math.min(minimum, ...justFitting.map((kind) => lowestMinimum(kind, weekday)));
      fitsByMinimum.set(minimum, [...(fitsByMinimum.get(minimum) ?? []), fitKey(weekday, partySize)]);
    }
  }
  return [...fitsByMinimum].map(([minSpendCents, fits], index) => ({
    id: entryId(venueId, index),
    venueId,
    city,
    fits,
    lowestCents: allInEach({ minSpendCents, servicePercent, taxPercent }, 1),
  }));
}
