import type { AuditEntry } from '@banquette/core/audit/schema';
import type { Reservation } from '@banquette/core/booking/schema';
import type { Table } from '@banquette/core/floorplan/schema';
import type { Venue } from '@banquette/core/venues/schema';
import { describe, expect, it } from 'vitest';
import { bookingHistoryOf, slotsOn, tablesOf } from '@/lib/api/floorplan';
import { readAll } from '@/lib/api/refs';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  aVisitor,
  NIGHT,
  readDoc,
  readDocs,
  refusalDetailsOf,
  refusalOf,
} from '../support';

const bare = {
  name: 'A1',
  zone: 'Main',
  x: 0,
  y: 20,
  w: 2,
  h: 2,
  capacity: 4,
  minSpendCents: 50_000,
  depositCents: 10_000,
};
const storedTables = (venue: Venue) =>
  readDocs<Table>(adminDb.collection(`venues/${venue.id}/tables`).orderBy('name'));
const reread = ({ id }: Reservation) => readDoc<Reservation>(`reservations/${id}`);

describe('saveFloorplan', () => {
  it('replaces the plan from bare tables, which a guest can then hold', async () => {
    const venue = await aVenue({ tables: 2 });
    const { tableIds } = await venue.admin.call('saveFloorplan', {
      venueId: venue.id,
      tables: [
        bare,
        { ...bare, name: 'A2', x: 2, minSpendCents: 30_000 },
        { ...bare, name: 'A3', x: 4, active: false },
      ],
    });

    expect((await storedTables(venue)).map(({ id }) => id)).toEqual(tableIds);
    expect(await readDoc(`venues/${venue.id}`)).toMatchObject({
      tableCount: 2,
      lowestMinimumCents: 30_000,
      floorplanVersion: 2,
    });
    expect(await aHold(venue, { table: { id: tableIds[0]! } })).toMatchObject({ tableName: 'A1' });
  });

  it('keeps what a save leaves out, and hands prices on to a duplicate', async () => {
    const price = { minSpendCents: 90_000, depositCents: 0 };
    const extras = { shape: 'round' as const, weekdayPrices: { 6: price }, datePrices: { [NIGHT]: price } };
    const landmarks = [{ kind: 'bar' as const, x: 30, y: 0, w: 2, h: 8 }];
    const venue = await aVenue({ tables: [extras], landmarks });
    await venue.admin.call('saveFloorplan', {
      venueId: venue.id,
      tables: [
        { ...bare, id: venue.table.id },
        { ...bare, name: 'A2', x: 4, copyOf: venue.table.id },
      ],
    });

    expect(await storedTables(venue)).toMatchObject([extras, extras]);
    expect(await readDoc(`venues/${venue.id}`)).toMatchObject({ landmarks });
  });

  it('names the fault in a bad plan, and saves none of it', async () => {
    const [venue, other] = await Promise.all([aVenue(), aVenue()]);
    const refusal = (second: object) =>
      refusalOf(
        venue.admin.callUnchecked('saveFloorplan', {
          venueId: venue.id,
          tables: [
            { ...bare, id: venue.table.id },
            { ...bare, name: 'A2', x: 5, ...second },
          ],
        }),
      );

    expect(await refusal({ x: 1 })).toBe('tables-overlap');
    expect(await refusal({ name: ' a1 ' })).toBe('table-name-repeated');
    expect(await refusal({ depositCents: 50_001 })).toBe('invalid-input');
    expect(await refusal({ capacity: 0 })).toBe('invalid-input');
    expect(await refusal({ id: venue.table.id })).toBe('invalid-input');
    expect(await refusal({ id: other.table.id })).toBe('not-found');
    expect(await storedTables(venue)).toEqual(venue.tables);
  });

  it('answers a repeat as it did the first time, and refuses another editor’s stale save', async () => {
    const venue = await aVenue();
    const save = { venueId: venue.id, tables: [bare], version: 1, requestId: 'one' };
    const first = await venue.admin.call('saveFloorplan', save);

    expect(await venue.admin.call('saveFloorplan', save)).toEqual(first);
    for (const tables of [[bare], venue.tables]) {
      expect(await refusalOf(venue.admin.call('saveFloorplan', { ...save, tables, requestId: 'two' }))).toBe(
        'floorplan-changed',
      );
    }
    expect(await storedTables(venue)).toMatchObject([{ id: first.tableIds[0] }]);
  });

  it('renames a booked table on its booking, leaves the agreed price alone and logs the new one', async () => {
    const venue = await aVenue();
    const booking = await aBooking(venue, { partySize: 4 });
    await venue.admin.call('saveFloorplan', {
      venueId: venue.id,
      tables: [{ ...venue.table, name: 'V1', capacity: 4, minSpendCents: 80_000 }],
    });

    expect(await reread(booking)).toMatchObject({
      status: 'confirmed',
      tableName: 'V1',
      minSpendCents: 50_000,
    });
    expect(await readDocs<AuditEntry>(adminDb.collection(`venues/${venue.id}/audit`))).toMatchObject([
      {
        actorId: venue.admin.uid,
        what: 'Repriced V1 from $500 minimum, $100 deposit to $800 minimum, $100 deposit',
      },
    ]);
  });

  it.each([
    ['removed', () => []],
    ['shrunk', (table: Table) => [{ ...table, capacity: 3 }]],
    ['taken off sale', (table: Table) => [{ ...table, active: false }]],
  ])('refunds a booking in full when its table is %s, once the manager agrees', async (_, change) => {
    const venue = await aVenue({ cancelHours: 720 });
    const booking = await aBooking(venue, { partySize: 4 });
    const save = { venueId: venue.id, tables: change(venue.table) };

    expect(await refusalDetailsOf(venue.admin.call('saveFloorplan', save))).toMatchObject({
      reason: 'has-bookings',
      reservationIds: [booking.id],
    });
    expect(await storedTables(venue)).toEqual(venue.tables);

    await venue.admin.call('saveFloorplan', {
      ...save,
      refund: { reason: 'Refit', reservationIds: [booking.id] },
    });
    expect((await reread(booking)).cancellation).toMatchObject({
      cause: 'venue',
      reason: 'Refit',
      refundedCents: 10_000,
    });
    expect(await readDoc(`payments/${booking.paymentId}`)).toMatchObject({ status: 'refunded' });
  });

  it('asks again about a hold that came after the manager agreed', async () => {
    const venue = await aVenue();
    const seen = await aBooking(venue);
    await aHold(venue, { date: '2027-01-17' });
    const refund = { reason: 'Refit', reservationIds: [seen.id] };

    expect(
      await refusalOf(venue.admin.call('saveFloorplan', { venueId: venue.id, tables: [], refund })),
    ).toBe('has-bookings');
    expect(await reread(seen)).toMatchObject({ status: 'confirmed' });
  });
});

describe('what the booking screen reads', () => {
  it('shows a visitor the tables and their slots, and a guest their own history', async () => {
    const [venue, host] = await Promise.all([aVenue({ tables: 2 }), aPerson()]);
    const booking = await aBooking(venue, { host });
    await aHold(venue, { host, date: '2027-01-17' });
    const { db } = aVisitor();

    expect(await readAll(tablesOf(db, venue.id))).toHaveLength(2);
    expect(await readAll(slotsOn(db, venue.id, NIGHT))).toMatchObject([{ state: 'booked' }]);
    expect((await readAll(bookingHistoryOf(host.db, host.uid)))[0]?.id).toBe(booking.id);
  });
});
