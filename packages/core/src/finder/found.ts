import { arrivalOptions, dateProblem } from '../nights/night';
import { allInEach } from '../orders/bill';
import type { Venue } from '../venues/schema';
import type { FoundPage, FoundTable, Wish } from './calls';
import type { FreeKind } from './summaries';

/** So that one large room cannot fill the list. The rest are a tap away, on its floorplan. */
const MOST_PER_VENUE = 3;

export function takesBookings(venue: Venue, date: string, now: number): boolean {
  return (
    venue.status === 'published' &&
    dateProblem(venue, date, now) === null &&
    arrivalOptions(venue, date, now).length > 0
  );
}

/** The cheapest table of each zone that seats the party within its budget. `free` comes cheapest first. */
export function tablesFor(venue: Venue, free: FreeKind[], { partySize, maxEachCents }: Wish): FoundTable[] {
  const { id, name, area, lat, lng, currency, ratingAvg, ratingCount, servicePercent, taxPercent } = venue;
  const shown = {
    id,
    name,
    area,
    lat,
    lng,
    currency,
    ratingAvg,
    ratingCount,
    photos: venue.photos.slice(0, 1),
  };
  const fitting = free.filter(({ capacity }) => capacity >= partySize);
  return fitting
    .filter((kind) => fitting.find(({ zone }) => zone === kind.zone) === kind)
    .flatMap(({ tables, zone, capacity, minSpendCents, depositCents }) =>
      tables.slice(0, 1).map((table) => ({
        venue: shown,
        table: { ...table, zone, capacity },
        minSpendCents,
        depositCents,
        allInCents: allInEach({ minSpendCents, servicePercent, taxPercent }, 1),
        eachCents: allInEach({ minSpendCents, servicePercent, taxPercent }, partySize),
      })),
    )
    .filter(({ eachCents }) => eachCents <= (maxEachCents ?? Infinity))
    .slice(0, MOST_PER_VENUE);
}

/** Cheapest first. A table waits until no venue on a later page could undercut it, so rows never change places. */
export function inPriceOrder(pages: FoundPage[]): FoundTable[] {
  const settledUpTo = pages.at(-1)?.next?.lowestCents ?? Infinity;
  return pages
    .flatMap(({ found }) => found)
    .filter((found, index, all) => all.findIndex(({ table }) => table.id === found.table.id) === index)
    .filter(({ allInCents }) => allInCents <= settledUpTo)
    .sort((a, b) => a.allInCents - b.allInCents);
}
