import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { aBooking, adminDb, aHold, aVenue, readDocs, setClock, START, sweep } from '../support';
import { readReservation } from '../support/party';
import { DOORS_OPEN, seat } from '../support/tabs';

async function statusesAt(now, ...bookings) {
  await setClock(now);
  await sweep();
  return (await Promise.all(bookings.map(readReservation))).map(({ status }) => status);
}

beforeEach(() => setClock(START));

test("no-shows and closing follow each venue's own zone", async () => {
  const [berlin, chicago] = [await aVenue({ city: 'berlin', tables: 2 }), await aVenue()];
  const bookings = [
    await aBooking(berlin),
    await aBooking(berlin, { table: berlin.tables[1] }),
    await aBooking(chicago),
  ];
  await setClock('2027-01-16T22:10+01:00');
  await seat(berlin, bookings[0]);
  expect(await statusesAt('2027-01-16T23:58+01:00', ...bookings)).toEqual([
    'checked_in',
    'confirmed',
    'confirmed',
  ]);
  expect(await statusesAt('2027-01-17T00:00+01:00', ...bookings)).toEqual([
    'checked_in',
    'no_show',
    'confirmed',
  ]);
  expect(await statusesAt('2027-01-17T04:00+01:00', ...bookings)).toEqual([
    'completed',
    'no_show',
    'confirmed',
  ]);
});

test("after a day's outage one sweep catches up, past a bad document, and a second changes nothing", async () => {
  const venue = await aVenue({ tables: 3 });
  const [seated, absent] = [await aBooking(venue), await aBooking(venue, { table: venue.tables[1] })];
  await setClock(DOORS_OPEN);
  await seat(venue, seated);
  const bookings = [seated, absent, await aHold(venue, { table: venue.tables[2] })];
  const bad = adminDb.doc(`reservations/${venue.id}_bad`);
  await bad.set({ status: 'confirmed', dueAt: 1 });
  onTestFinished(async () => void (await bad.delete()));

  expect(await statusesAt('2027-01-18T05:00-06:00', ...bookings)).toEqual([
    'completed',
    'no_show',
    'cancelled',
  ]);
  expect(await readDocs(adminDb.collection(`venues/${venue.id}/slots`))).toEqual([]);
  const before = await Promise.all(bookings.map(readReservation));
  await sweep();
  expect(await Promise.all(bookings.map(readReservation))).toEqual(before);
});
