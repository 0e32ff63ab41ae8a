import { isDeepStrictEqual } from 'node:util';
import { summaryOf } from '@banquette/core/floorplan/plan';
import { MAX_TABLES, type Table } from '@banquette/core/floorplan/schema';
import type { Venue } from '@banquette/core/venues/schema';
import { tables, venues } from '../kernel/collections';
import type { Work } from '../kernel/work';

/** A venue and its tables. Every change to a table also writes the venue, so its lock covers them all. */
export async function readFloor(work: Work, venueId: string): Promise<{ venue: Venue; floor: Table[] }> {
  const venue = await work.need(venues().doc(venueId));
  const { docs } = await tables(venueId).limit(MAX_TABLES).get();
  return { venue, floor: docs.map((doc) => doc.data()) };
}

/** Writes the tables that differ, and keeps the venue in step. */
export function writeFloor(work: Work, venue: Venue, before: Table[], after: Table[]): void {
  const stored = new Map(before.map((table) => [table.id, table]));
  for (const table of after) {
    if (!isDeepStrictEqual(table, stored.get(table.id))) work.set(tables(venue.id).doc(table.id), table);
    stored.delete(table.id);
  }
  for (const id of stored.keys()) work.delete(tables(venue.id).doc(id));
  work.update(venues().doc(venue.id), summaryOf(after));
  work.emit({ kind: 'venueChanged', venueId: venue.id });
}
