import { beforeEach, describe, expect, test } from 'vitest';
import { aBooking, aHold, aMember, aVenue, NIGHT, refusalOf, setClock, START, sweep } from '../support';
import { anEvent, readTicket, someTickets } from '../support/events';
import { readReservation } from '../support/party';
import { aSeatedParty, DOORS_OPEN, readOrders } from '../support/tabs';

const scan = (venue, code, more = {}) => venue.admin.call('checkIn', { venueId: venue.id, code, ...more });
const outcomeOf = async (...args: Parameters<typeof scan>) => (await scan(...args)).outcome;

beforeEach(() => setClock(START));

describe('a scan', () => {
  test('admits a code however it is typed, then says when and by whom', async () => {
    const venue = await aVenue();
    const [booking, host] = [await aBooking(venue), await aMember(venue, 'staff', { displayName: 'Theo' })];
    const typed = ` ${booking.checkinCode.toLowerCase().replace(/.{4}/, '$& - ')} `;
    await setClock(DOORS_OPEN);
    expect(await host.call('checkIn', { venueId: venue.id, code: typed })).toMatchObject({
      outcome: 'admitted',
      admitted: 4,
      bearer: { name: 'Alex Moreno', place: 'Table T1' },
    });
    const seated = await readReservation(booking);
    expect(seated).toMatchObject({ status: 'checked_in', arrivedCount: 4, checkedInBy: host.uid });
    expect(await scan(venue, typed)).toMatchObject({
      outcome: 'already-in',
      staffName: 'Theo',
      bearer: { checkedInAt: seated.checkedInAt },
    });
    expect(await readReservation(booking)).toEqual(seated);
  });

  test('names every other outcome, and changes nothing', async () => {
    const [venue, elsewhere] = [await aVenue({ tables: 2 }), await aVenue()];
    const cancelled = await aBooking(venue);
    await cancelled.host.call('cancelReservation', { reservationId: cancelled.id });
    const bookings = [
      cancelled,
      await aBooking(venue, { date: '2027-01-23' }),
      await aHold(venue, { table: venue.tables[1] }),
      await aBooking(elsewhere),
    ];
    await setClock(DOORS_OPEN);
    const before = await Promise.all(bookings.map(readReservation));
    expect(await Promise.all(bookings.map(({ checkinCode }) => scan(venue, checkinCode)))).toMatchObject([
      { outcome: 'cancelled' },
      { outcome: 'another-night', bearer: { date: '2027-01-23' } },
      { outcome: 'not-paid' },
      { outcome: 'unknown', bearer: null },
    ]);
    expect(await outcomeOf(venue, 'https://example.com/a/b')).toBe('unknown');
    expect(await Promise.all(bookings.map(readReservation))).toEqual(before);
  });

  test('lets a party and an order of tickets in by parts: 5, then 3, and refuses the ninth', async () => {
    const venue = await aVenue();
    const [booking, ticket] = [
      await aBooking(venue, { partySize: 8 }),
      await someTickets(await anEvent(venue), 8),
    ];
    await setClock(DOORS_OPEN);
    for (const code of [booking.checkinCode, ticket.code]) {
      // Sent twice, as after a lost answer.
      for (let times = 0; times < 2; times++)
        expect(await scan(venue, code, { count: 5, requestId: 'a' })).toMatchObject({ admitted: 5 });
      expect(await refusalOf(scan(venue, code, { count: 4 }))).toBe('too-many-arrivals');
      expect(await scan(venue, code)).toMatchObject({ admitted: 3, bearer: { arrivedCount: 8 } });
      expect(await outcomeOf(venue, code, { count: 1 })).toBe('already-in');
    }
    expect(await readTicket(ticket.id)).toMatchObject({ status: 'used', arrivedCount: 8 });
  });
});

test('a check-in is undone that night, until the table has ordered', async () => {
  const { venue, booking, reservationId, vodka } = await aSeatedParty();
  const undo = (from = 4) =>
    venue.admin.call('correctCheckIn', { venueId: venue.id, code: booking.checkinCode, from, to: 0 });
  expect(await refusalOf(undo(3))).toBe('count-changed');
  await undo();
  expect(await readReservation(booking)).toMatchObject({ status: 'confirmed', arrivedCount: 0 });
  await scan(venue, booking.checkinCode);
  await venue.admin.call('placeOrder', { reservationId, items: [{ menuItemId: vodka.id, qty: 1 }] });
  expect(await refusalOf(undo())).toBe('has-orders');
  await setClock(booking.closesAt);
  expect(await refusalOf(undo())).toBe('night-over');
});

test('a no-show forfeits the deposit and frees the table, and is let in only while that is free', async () => {
  const venue = await aVenue({ tables: 2 });
  const [late, resold] = [await aBooking(venue), await aBooking(venue, { table: venue.tables[1] })];
  const markAbsent = () => venue.admin.call('endBooking', { reservationId: late.id, status: 'no_show' });
  expect(await refusalOf(markAbsent())).toBe('not-due-yet');
  await setClock(DOORS_OPEN);
  await markAbsent();
  await setClock('2027-01-17T00:00-06:00');
  await sweep();
  expect(await readReservation(resold)).toMatchObject({ status: 'no_show', depositHeldCents: 10_000 });
  await aHold(venue, { table: venue.tables[1] });
  expect(await outcomeOf(venue, resold.checkinCode)).toBe('no-show');
  expect(await outcomeOf(venue, late.checkinCode)).toBe('admitted');
  expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
});

test('walk-ins and phone bookings take the table off sale, and staff cancel only their own', async () => {
  const venue = await aVenue({ tables: 3 });
  const [staff, online] = [await aMember(venue, 'staff'), await aBooking(venue, { table: venue.tables[2] })];
  await setClock(DOORS_OPEN);
  const add = (index, source) =>
    staff.call('addBooking', {
      source,
      name: 'Lee',
      partySize: 3,
      tableId: venue.tables[index].id,
      date: NIGHT,
    });
  const [walkIn, phone] = [await add(0, 'walk-in'), await add(1, 'phone')];
  expect(await readReservation({ id: walkIn.reservationId })).toMatchObject({
    status: 'checked_in',
    arrivedCount: 3,
  });
  for (const table of venue.tables)
    expect(await refusalOf(aHold(venue, { table }))).toBe('table-unavailable');
  expect(await refusalOf(add(2, 'walk-in'))).toBe('table-unavailable');

  const cancel = (reservationId) => staff.call('endBooking', { reservationId, status: 'cancelled' });
  expect(await refusalOf(cancel(online.id))).toBe('not-host');
  await cancel(phone.reservationId);
  expect(await aHold(venue, { table: venue.tables[1] })).toMatchObject({ status: 'held' });
});

test('a move keeps the code, the orders and the agreed minimum, and swaps the slots', async () => {
  const tables = [{}, { minSpendCents: 200_000, zone: 'VIP' }, { capacity: 2 }, {}];
  const { venue, booking, reservationId, vodka } = await aSeatedParty({ tables });
  await venue.admin.call('placeOrder', { reservationId, items: [{ menuItemId: vodka.id, qty: 1 }] });
  await aHold(venue, { table: venue.tables[3] });
  const move = (index) =>
    venue.admin.call('moveReservation', { reservationId, tableId: venue.tables[index].id });
  expect([await refusalOf(move(2)), await refusalOf(move(3))]).toEqual([
    'party-too-large',
    'table-unavailable',
  ]);
  await move(1);
  expect(await readReservation(booking)).toMatchObject({
    tableName: 'T2',
    zone: 'VIP',
    checkinCode: booking.checkinCode,
    minSpendCents: 50_000,
    ordersCents: 30_000,
  });
  expect(await readOrders(reservationId)).toHaveLength(1);
  expect(await refusalOf(aHold(venue, { table: venue.tables[1] }))).toBe('table-unavailable');
  expect(await aHold(venue)).toMatchObject({ status: 'held' });
});
