import { beforeEach, expect, test } from 'vitest';
import { aBooking, aHold, aMember, aPerson, aVenue, outcomesOf, setClock } from '../support';
import { readReservation } from '../support/party';
import { DOORS_OPEN } from '../support/tabs';

beforeEach(() => setClock(DOORS_OPEN));

test('of a walk-in and an online hold for one table, one wins', async () => {
  const venue = await aVenue({ tables: 8 });
  for (const table of venue.tables) {
    const host = await aPerson();
    const walkIn = venue.admin.call('addBooking', { source: 'walk-in', partySize: 2, tableId: table.id });
    expect(await outcomesOf([walkIn, aHold(venue, { host, table })])).toEqual({
      ok: 1,
      'table-unavailable': 1,
    });
  }
});

test('two doors that scan one code admit once', async () => {
  const venue = await aVenue({ tables: 4 });
  const doors = [venue.admin, await aMember(venue, 'staff')];
  for (const table of venue.tables) {
    const booking = await aBooking(venue, { table });
    const scans = await Promise.all(
      doors.map((door) => door.call('checkIn', { venueId: venue.id, code: booking.checkinCode })),
    );
    expect(scans.map(({ outcome }) => outcome).sort()).toEqual(['admitted', 'already-in']);
    expect((await readReservation(booking)).arrivedCount).toBe(4);
  }
});
