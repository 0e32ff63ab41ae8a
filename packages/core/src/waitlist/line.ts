import { priceOn } from '../booking/terms';
import type { Table } from '../floorplan/schema';
import { formatCount } from '../shared/format';
import { formatMoney } from '../shared/money';
import type { Line, Wish } from './schema';

export function lineId(venueId: string, date: string): string {
  return `${venueId}_${date}`;
}

export function entryId(venueId: string, date: string, userId: string): string {
  return `${lineId(venueId, date)}_${userId}`;
}

export function fits(wish: Wish, table: Table, date: string): boolean {
  return (
    table.active &&
    wish.partySize <= table.capacity &&
    priceOn(table, date).minSpendCents <= wish.ceilingCents
  );
}

/** Counted from 1. Null for someone who is not in the line. */
export function placeOf(line: Pick<Line, 'places'> | null | undefined, claim: string): number | null {
  const index = line?.places.findIndex((place) => place.claim === claim) ?? -1;
  return index < 0 ? null : index + 1;
}

/**
 * Deals free tables to guests in their order. Each gets the smallest table that fits, then the cheapest,
 * which leaves the large ones for large parties further back.
 */
export function dealTables<Guest extends Wish>(
  guests: Guest[],
  freeTables: Table[],
  date: string,
): { guest: Guest; table: Table }[] {
  const left = [...freeTables].sort(
    (a, b) => a.capacity - b.capacity || priceOn(a, date).minSpendCents - priceOn(b, date).minSpendCents,
  );
  return guests.flatMap((guest) => {
    const index = left.findIndex((table) => fits(guest, table, date));
    return index < 0 ? [] : left.splice(index, 1).map((table) => ({ guest, table }));
  });
}

/** "6 guests · Up to $1,200" */
export function formatWish({ partySize, ceilingCents }: Wish, currency: string): string {
  return `${formatCount(partySize, 'guest')} · Up to ${formatMoney(ceilingCents, currency)}`;
}

export function formatPlace(place: number | null): string {
  if (place === null) return 'On the waitlist';
  return place === 1 ? 'First in line' : `Number ${place} in line`;
}
