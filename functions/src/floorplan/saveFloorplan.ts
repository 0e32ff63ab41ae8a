import { isDeepStrictEqual } from 'node:util';
import type { ParsedInput } from '@banquette/core/contract';
import { isUnseated, overlapping, repeatedNames, tableFrom } from '@banquette/core/floorplan/plan';
import type { Table } from '@banquette/core/floorplan/schema';
import { describePriceChanges } from '@banquette/core/nights/prices';
import { audit } from '../audit/record';
import { amendReservation } from '../booking/lifecycle';
import { venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { derivedId, requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { bookingsAt, displace } from './bookings';
import { readFloor, writeFloor } from './floor';

type TablesById = Map<string, Table>;

function tablesToStore(input: ParsedInput<'saveFloorplan'>, stored: TablesById, saveId: string): TablesById {
  const next: TablesById = new Map();
  for (const [index, table] of input.tables.entries()) {
    const id = table.id ?? `${input.venueId}_${derivedId(saveId, index)}`;
    const field = `tables.${index}.id`;
    if (table.id && !stored.has(id)) refuse('not-found', { field });
    if (next.has(id)) refuse('invalid-input', { field, message: 'That table is listed twice.' });
    const source = stored.get(id) ?? stored.get(table.copyOf ?? id);
    next.set(id, tableFrom(table, { id, venueId: input.venueId }, source));
  }
  return next;
}

/** Bookings follow their table's new name, or are displaced if it can no longer seat them. */
async function carryBookings(
  work: Work,
  before: Table[],
  next: TablesById,
  consent: Parameters<typeof displace>[2],
): Promise<void> {
  const changed = before.filter(({ id, name, zone, capacity }) => {
    const table = next.get(id);
    return isUnseated({ partySize: capacity }, table) || table?.name !== name || table.zone !== zone;
  });
  const bookings = await bookingsAt(
    work,
    changed.map(({ id }) => id),
  );
  const unseated = bookings.filter((booking) => isUnseated(booking, next.get(booking.tableId)));
  await displace(work, unseated, consent);

  for (const booking of bookings) {
    const table = next.get(booking.tableId);
    if (!table || unseated.includes(booking)) continue;
    amendReservation(work, booking, { tableName: table.name, zone: table.zone });
  }
}

export const saveFloorplan: Handler<'saveFloorplan'> = (input, call) =>
  transact(call, async (work) => {
    const { venue, floor } = await readFloor(work, input.venueId);
    const stored = new Map(floor.map((table) => [table.id, table]));
    const isStale = (input.version ?? venue.floorplanVersion) !== venue.floorplanVersion;
    if (isStale && input.tables.some(({ id }) => id && !stored.has(id))) refuse('floorplan-changed');

    const next = tablesToStore(input, stored, requestedId(call.userId, input.requestId));
    const { landmarks = venue.landmarks } = input;
    const tableIds = [...next.keys()];
    // A repeat of a request arrives at the plan that it stored, and is answered ahead of any refusal.
    if (isDeepStrictEqual([next, landmarks], [stored, venue.landmarks])) {
      return { tableIds, version: venue.floorplanVersion };
    }

    const after = [...next.values()];
    if (isStale) refuse('floorplan-changed');
    if (repeatedNames(after).length > 0) refuse('table-name-repeated');
    if (overlapping([...after, ...landmarks]).length > 0) refuse('tables-overlap');
    await carryBookings(work, floor, next, { actorId: call.userId, refund: input.refund });

    const version = venue.floorplanVersion + 1;
    writeFloor(work, venue, floor, after);
    work.update(venues().doc(venue.id), { landmarks, floorplanVersion: version });
    for (const what of describePriceChanges(floor, after, venue.currency)) {
      audit(work, venue.id, { actorId: call.userId, topic: 'prices', what });
    }
    return { tableIds, version };
  });
