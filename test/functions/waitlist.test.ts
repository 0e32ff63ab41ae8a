import type { Reservation } from '@banquette/core/booking/schema';
import { MINUTE } from '@banquette/core/shared/dates';
import { placeOf } from '@banquette/core/waitlist/line';
import { beforeEach, describe, expect, it } from 'vitest';
import { readAll, readOne } from '@/lib/api/refs';
import { entriesOfGuest, entriesOfNight, lineOf } from '@/lib/api/waitlist';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  NIGHT,
  pay,
  readDocs,
  refusalOf,
  setClock,
  START,
  sweep,
  type Booking,
  type Person,
  type TestVenue,
} from '../support';

const join = (guest: Person, venue: TestVenue, wish = {}) =>
  guest.call('joinWaitlist', { venueId: venue.id, date: NIGHT, partySize: 4, ceilingCents: 50_000, ...wish });
const cancel = (booking: Booking) => booking.host.call('cancelReservation', { reservationId: booking.id });

async function inLine(venue: TestVenue, wish = {}) {
  const guest = await aPerson();
  await join(guest, venue, wish);
  return guest;
}

async function soldOut() {
  const venue = await aVenue();
  return { venue, booking: await aBooking(venue) };
}

function holdsOf({ uid }: Person) {
  return readDocs<Reservation>(
    adminDb.collection('reservations').where('hostId', '==', uid).where('status', '==', 'held'),
  );
}

async function placeSeenBy({ db, uid }: Person) {
  const [entry] = await readAll(entriesOfGuest(db, uid));
  return entry ? placeOf(await readOne(lineOf(db, entry.venueId, entry.date)), entry.claim) : null;
}

beforeEach(() => setClock(START));

describe('joining', () => {
  it('is for a night on which a table could fit and none is free', async () => {
    const [venue, guest] = await Promise.all([aVenue(), aPerson()]);

    expect(await refusalOf(join(guest, venue))).toBe('table-is-free');
    expect(await refusalOf(join(guest, venue, { partySize: 9 }))).toBe('no-table-fits');
    expect(await refusalOf(join(guest, venue, { ceilingCents: 49_999 }))).toBe('no-table-fits');
    expect(await refusalOf(join(guest, venue, { date: '2027-01-13' }))).toBe('date-past');
  });

  it('keeps a place when repeated, moves up when others leave, and names nobody in public', async () => {
    const { venue } = await soldOut();
    const first = await inLine(venue);
    const second = await inLine(venue);

    expect(await join(first, venue, { partySize: 6 })).toEqual({ place: 1 });
    expect(await placeSeenBy(second)).toBe(2);
    expect(await readAll(entriesOfNight(venue.admin.db, venue.id, NIGHT))).toHaveLength(2);
    await expect(readAll(entriesOfNight(second.db, venue.id, NIGHT))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect(JSON.stringify(await readOne(lineOf(second.db, venue.id, NIGHT)))).not.toContain(first.uid);

    await first.call('leaveWaitlist', { venueId: venue.id, date: NIGHT });
    expect([await placeSeenBy(first), await placeSeenBy(second)]).toEqual([null, 1]);
  });
});

describe('a table that comes free', () => {
  it('is held for the first guest whom it fits, who is told and can pay', async () => {
    const venue = await aVenue({ tables: [{ capacity: 4 }, { capacity: 8, minSpendCents: 20_000 }] });
    const [booking] = await Promise.all(venue.tables.map((table) => aBooking(venue, { table })));
    const tooMany = await inLine(venue, { partySize: 5 });
    const tooDear = await inLine(venue, { ceilingCents: 49_999 });
    const fitting = await inLine(venue, { arriveTime: '23:30' });
    const later = await inLine(venue);
    await cancel(booking!);

    const [offer] = await holdsOf(fitting);
    expect(offer).toMatchObject({
      source: 'waitlist',
      tableName: 'T1',
      arriveAt: Date.parse('2027-01-17T05:30Z'),
    });
    expect(offer!.holdExpiresAt).toBe(offer!.createdAt + 10 * MINUTE);
    expect(await readDocs(adminDb.collection(`users/${fitting.uid}/notifications`))).toMatchObject([
      { kind: 'waitlist', path: `/checkout/table/${offer!.id}` },
    ]);
    expect(await Promise.all([tooMany, tooDear, fitting, later].map(placeSeenBy))).toEqual([1, 2, null, 3]);
    expect(await pay(fitting, { reservationId: offer!.id })).toMatchObject({ status: 'succeeded' });
  });

  it('goes down the line as offers lapse, with or without a sweep, before any stranger', async () => {
    const { venue, booking } = await soldOut();
    await inLine(venue);
    const second = await inLine(venue);
    const third = await inLine(venue);
    await cancel(booking);

    await setClock(START + 11 * MINUTE);
    await sweep();
    expect(await holdsOf(second)).toHaveLength(1);

    await setClock(START + 22 * MINUTE);
    expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
    expect(await holdsOf(third)).toHaveLength(1);

    await setClock(START + 33 * MINUTE);
    expect(await aHold(venue)).toMatchObject({ status: 'held' });
  });

  it('reaches the line when it is reopened, added or repriced', async () => {
    const venue = await aVenue({ tables: [{}, { minSpendCents: 90_000 }] });
    const { admin, id: venueId } = venue;
    await admin.call('closeTable', { tableId: venue.table.id, date: NIGHT });
    const guests = [await inLine(venue), await inLine(venue), await inLine(venue)];

    await admin.call('closeTable', { tableId: venue.table.id, date: NIGHT, closed: false });
    await admin.call('saveFloorplan', {
      venueId,
      tables: [...venue.tables, { ...venue.table, id: undefined, name: 'New', y: 9 }],
    });
    await admin.call('savePrices', {
      venueId,
      when: NIGHT,
      prices: { [venue.tables[1]!.id]: { minSpendCents: 50_000, depositCents: 0 } },
    });

    const offers = (await Promise.all(guests.map(holdsOf))).flat();
    expect(offers.map((offer) => offer.tableName)).toEqual(['T1', 'New', 'T2']);
  });

  it('never displaces a hold that the guest is paying for, and reaches them once that has ended', async () => {
    const [{ venue, booking }, elsewhere] = await Promise.all([soldOut(), aVenue()]);
    const guest = await inLine(venue);
    const paying = await aHold(elsewhere, { host: guest });
    await cancel(booking);

    expect(await holdsOf(guest)).toMatchObject([{ id: paying.id }]);
    expect(await placeSeenBy(guest)).toBe(1);

    await pay(guest, { reservationId: paying.id });
    await sweep();
    expect(await holdsOf(guest)).toMatchObject([{ venueId: venue.id, source: 'waitlist' }]);
  });
});

describe('a guest is no longer in line', () => {
  it('after booking another table that night, deleting their account, or the end of the night', async () => {
    const venue = await aVenue({ tables: [{}, { minSpendCents: 90_000 }] });
    await aBooking(venue);
    const [settles, leaves, waits] = [await inLine(venue), await inLine(venue), await inLine(venue)];

    await aBooking(venue, { host: settles, table: venue.tables[1] });
    await leaves.call('deleteAccount', {});
    expect(await placeSeenBy(waits)).toBe(1);

    await setClock('2027-01-17T04:01-06:00');
    await sweep();
    expect(await readAll(entriesOfNight(venue.admin.db, venue.id, NIGHT))).toEqual([]);
    expect(await readOne(lineOf(waits.db, venue.id, NIGHT))).toBeNull();
    expect(await holdsOf(waits)).toEqual([]);
  });
});
