import { beforeAll, beforeEach, expect, test } from 'vitest';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  NIGHT,
  outcomesOf,
  readDoc,
  readDocs,
  setClock,
  START,
} from '../support';

let crowd;
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));
const reservationsAt = (venue) =>
  readDocs(adminDb.collection('reservations').where('venueId', '==', venue.id));
const rush = (venue) =>
  outcomesOf(
    crowd.map((guest) => guest.call('holdTable', { tableId: venue.table.id, date: NIGHT, partySize: 2 })),
  );

beforeAll(async () => {
  crowd = await atOnce(50, () => aPerson());
  // Cold workers start one after another, which would be no race.
  await rush(await aVenue());
});
beforeEach(() => setClock(START));

test('of 50 simultaneous holds on one table, one wins', async () => {
  const venue = await aVenue();
  expect(await rush(venue)).toEqual({ ok: 1, 'table-unavailable': 49 });
  expect(await reservationsAt(venue)).toHaveLength(1);
});

test('of 50 after an expired hold, one takes it over', async () => {
  const venue = await aVenue();
  await setClock((await aHold(venue)).holdExpiresAt);
  expect(await rush(venue)).toEqual({ ok: 1, 'table-unavailable': 49 });
  expect((await reservationsAt(venue)).map(({ status }) => status).sort()).toEqual(['cancelled', 'held']);
});

test('one request sent eight times at once is one hold, and every copy is told so', async () => {
  const [venue, guest] = [await aVenue(), await aPerson()];
  const request = { tableId: venue.table.id, date: NIGHT, partySize: 2, requestId: 'tap' };
  const answers = await atOnce(8, () => guest.call('holdTable', request));
  const made = await reservationsAt(venue);
  expect(made).toMatchObject([{ status: 'held' }]);
  expect(answers).toEqual(Array(8).fill({ reservationId: made[0].id }));
});

test('a guest who goes for six tables at once ends up holding one', async () => {
  const [venue, host] = [await aVenue({ tables: 6 }), await aPerson()];
  await Promise.all(venue.tables.map((table) => aHold(venue, { host, table })));
  expect((await reservationsAt(venue)).filter(({ status }) => status === 'held')).toHaveLength(1);
  expect(await readDocs(adminDb.collection(`venues/${venue.id}/slots`))).toHaveLength(1);
});

test('cancelling three times at once refunds once', async () => {
  const booking = await aBooking(await aVenue());
  await atOnce(3, () => booking.host.call('cancelReservation', { reservationId: booking.id }));
  const { providerRef } = await readDoc(`payments/${booking.paymentId}`);
  expect((await readDoc(`devLedger/${providerRef}`)).refunds).toMatchObject([{ amountCents: 10_000 }]);
});
