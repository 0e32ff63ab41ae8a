import type { Reservation } from '@banquette/core/booking/schema';
import type { Payment } from '@banquette/core/payments/schema';
import { HOUR } from '@banquette/core/shared/dates';
import { venueSchema, type Venue } from '@banquette/core/venues/schema';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditLogOf } from '@/lib/api/audit';
import { readAll } from '@/lib/api/refs';
import { rolesOf } from '@/lib/api/staff';
import { readTakings } from '@/lib/api/venues';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  NIGHT,
  pay,
  readDoc,
  readDocs,
  refusalDetailsOf,
  refusalOf,
  setClock,
  START,
  sweep,
} from '../support';

const readVenue = (id: string) => readDoc<Venue>(`venues/${id}`);
const reread = ({ id }: Reservation) => readDoc<Reservation>(`reservations/${id}`);
const paymentOf = ({ paymentId }: Reservation) => readDoc<Payment>(`payments/${paymentId}`);
const saturdays = (open: string, close: string) => [{ day: 6, open, close }];

const PROFILE = {
  name: ' Kühlhaus ',
  description: 'Concrete and fog.',
  address: 'Uferweg 3',
  city: 'berlin',
  lat: 52.51,
  lng: 13.44,
  genres: ['Techno'],
  hours: saturdays('23:00', '08:00'),
  dressCode: 'Black',
};

beforeEach(() => setClock(START));

describe('createVenue', () => {
  it('makes one draft for a repeated request, with its creator as admin', async () => {
    const owner = await aPerson();
    const create = () => owner.call('createVenue', { ...PROFILE, requestId: 'once' });
    const { venueId } = await create();

    expect(await create()).toEqual({ venueId });
    expect(venueSchema.parse(await readVenue(venueId))).toMatchObject({
      name: 'Kühlhaus',
      status: 'draft',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
    });
    expect(await readAll(rolesOf(owner.db, owner.uid))).toMatchObject([{ venueId, role: 'admin' }]);
  });

  it('names the field at fault, and creates nothing', async () => {
    const owner = await aPerson();
    const faults = { name: '  ', city: 'atlantis', lat: 91, cancelHours: -1, taxPercent: 101 };
    for (const [field, value] of Object.entries(faults)) {
      const refusal = await refusalDetailsOf(owner.call('createVenue', { ...PROFILE, [field]: value }));
      expect(refusal).toMatchObject({ reason: 'invalid-input', field });
    }
    expect(await readAll(rolesOf(owner.db, owner.uid))).toEqual([]);
  });
});

describe('updateVenue', () => {
  it("changes only the settings given, leaves a booking's terms, and logs who did it", async () => {
    const venue = await aVenue();
    const { id: venueId, admin } = venue;
    const booking = await aBooking(venue);
    const before = await readVenue(venueId);
    const notSettings = { status: 'suspended', ratingAvg: 5, currency: 'EUR' };
    await admin.callUnchecked('updateVenue', {
      venueId,
      cancelHours: 48,
      servicePercent: 20,
      ...notSettings,
    });

    expect(await readVenue(venueId)).toEqual({
      ...before,
      cancelHours: 48,
      servicePercent: 20,
      searchTokens: expect.arrayContaining(before.searchTokens),
    });
    expect(await reread(booking)).toMatchObject({ cancelHours: 24, servicePercent: 0 });
    expect(await readAll(auditLogOf(admin.db, venueId, null))).toHaveLength(2);
    expect(await readAll(auditLogOf(admin.db, venueId, 'prices'))).toMatchObject([
      { actorId: admin.uid, what: 'Changed service from 0% to 20%' },
    ]);
  });

  it('fixes the currency from the first payment on', async () => {
    const [fresh, paid] = await Promise.all([aVenue({ status: 'draft' }), aVenue()]);
    const booking = await aBooking(paid);
    await booking.host.call('cancelReservation', { reservationId: booking.id });

    await fresh.admin.call('updateVenue', { venueId: fresh.id, city: 'tokyo' });
    expect(await readVenue(fresh.id)).toMatchObject({ currency: 'JPY', timeZone: 'Asia/Tokyo' });
    expect(await refusalOf(paid.admin.call('updateVenue', { venueId: paid.id, city: 'tokyo' }))).toBe(
      'currency-fixed',
    );
  });

  it('needs consent to refund the bookings that new hours shut out, and moves the close of the rest', async () => {
    const venue = await aVenue({ tables: 2 });
    const early = await aBooking(venue, { arriveTime: '22:00' });
    const late = await aBooking(venue, { table: venue.tables[1], arriveTime: '23:30' });
    const change = { venueId: venue.id, hours: saturdays('23:00', '05:00') };

    expect(await refusalDetailsOf(venue.admin.call('updateVenue', change))).toMatchObject({
      reason: 'has-bookings',
      reservationIds: [early.id],
    });
    expect((await readVenue(venue.id)).hours).toEqual(venue.hours);

    await venue.admin.call('updateVenue', {
      ...change,
      refund: { reason: 'We open later', reservationIds: [early.id] },
    });
    expect((await reread(early)).cancellation).toMatchObject({ cause: 'venue', reason: 'We open later' });
    expect(await paymentOf(early)).toMatchObject({ status: 'refunded', refundedCents: 10_000 });
    expect(await reread(late)).toMatchObject({ status: 'confirmed', closesAt: late.closesAt + HOUR });
  });

  it('refuses hours that run into a special night', async () => {
    const brunch = { name: 'Brunch', hours: { open: '09:00', close: '15:00' } };
    const venue = await aVenue({ specialNights: { '2027-01-17': brunch } });
    const change = { venueId: venue.id, hours: saturdays('22:00', '10:00') };
    expect(await refusalOf(venue.admin.call('updateVenue', change))).toBe('nights-overlap');
  });
});

it('adds up what was collected, refunded and owed, with a refund that is still on its way', async () => {
  const venue = await aVenue({ tables: [{}, { depositCents: 20_000 }, { depositCents: 40_000 }] });
  expect(await readTakings(venue.admin.db, venue.id)).toEqual({
    collectedCents: 0,
    refundedCents: 0,
    owedCents: 0,
  });

  for (const [table, token] of [
    [venue.tables[1], 'test_ok'],
    [venue.tables[2], 'test_refund_fails_once'],
    [venue.table, 'test_declined'],
  ] as const) {
    const { id: reservationId, host } = await aHold(venue, { table });
    await Promise.allSettled([pay(host, { reservationId }, token)]);
    await host.call('cancelReservation', { reservationId });
  }
  await aBooking(venue);
  expect(await readTakings(venue.admin.db, venue.id)).toEqual({
    collectedCents: 70_000,
    refundedCents: 60_000,
    owedCents: 10_000,
  });
});

describe('closeVenue', () => {
  it('refunds bookings past their deadline and tickets, once, and leaves nothing to book or edit', async () => {
    const venue = await aVenue({ tables: 2, cancelHours: 720 });
    const { id: venueId, admin } = venue;
    const booking = await aBooking(venue);
    const hold = await aHold(venue, { table: venue.tables[1] });
    const event = {
      venueId,
      title: 'Last dance',
      date: NIGHT,
      startTime: '22:00',
      endTime: '04:00',
      ticketPriceCents: 3_500,
    };
    const { eventId } = await admin.call('saveEvent', event);
    await pay(booking.host, await booking.host.call('holdTickets', { eventId, qty: 2 }));

    await admin.call('closeVenue', { venueId, reason: 'The lease has ended' });
    await admin.call('closeVenue', { venueId, reason: 'The lease has ended' });

    expect((await reread(booking)).cancellation).toMatchObject({
      cause: 'venue',
      reason: 'The lease has ended',
      refundedCents: 10_000,
    });
    expect(await reread(hold)).toMatchObject({ status: 'cancelled' });
    expect(await readTakings(admin.db, venueId)).toEqual({
      collectedCents: 17_000,
      refundedCents: 17_000,
      owedCents: 0,
    });
    expect(await refusalOf(aHold(venue))).toBe('venue-unavailable');
    expect(await refusalOf(admin.call('updateVenue', { venueId, name: 'Phoenix' }))).toBe('closed-for-good');
    expect(await refusalOf(admin.call('submitVenue', { venueId }))).toBe('closed-for-good');
  });

  it('leaves a seated party and a forfeited deposit alone', async () => {
    const venue = await aVenue({ tables: 2 });
    const absent = await aBooking(venue, { arriveTime: '22:00' });
    const seated = await aBooking(venue, { table: venue.tables[1], arriveTime: '00:30' });
    await setClock('2027-01-17T00:30-06:00');
    await venue.admin.call('checkIn', { venueId: venue.id, code: seated.checkinCode });
    await venue.admin.call('closeVenue', { venueId: venue.id, reason: 'Last night' });

    expect(await reread(seated)).toMatchObject({ status: 'checked_in', depositHeldCents: 10_000 });
    expect(await reread(absent)).toMatchObject({ cancellation: null, depositHeldCents: 10_000 });
  });

  it('is finished by a late sweep after a crash, over more than a page of bookings', async () => {
    const venue = await aVenue();
    const missed = await aBooking(venue);
    const { host, ...later } = await aBooking(venue, { date: '2027-01-23' });

    // All that the call's own commit leaves behind, and bookings with no deposit to fill the page.
    const batch = adminDb.batch();
    for (let copy = 0; copy < 101; copy++) {
      const id = `${venue.id}_0copy${copy}`;
      const unpaid = { paymentId: null, depositHeldCents: 0, hostId: null, partyIds: [] };
      batch.set(adminDb.doc(`reservations/${id}`), { ...later, ...unpaid, id, claim: id, tableId: id });
    }
    const fact = {
      kind: 'bookingsCalledOff',
      venueId: venue.id,
      actorId: venue.admin.uid,
      closedAt: START + HOUR,
    };
    batch.update(adminDb.doc(`venues/${venue.id}`), { status: 'closed', statusReason: 'Flooded' });
    batch.set(adminDb.doc(`effects/${venue.id}`), { id: venue.id, fact, failures: 0, dueAt: 0 });
    await batch.commit();

    await setClock('2027-01-18T12:00-06:00');
    await sweep();

    const bookings = await readDocs<Reservation>(
      adminDb.collection('reservations').where('venueId', '==', venue.id),
    );
    expect(bookings.filter(({ status }) => status !== 'cancelled').map(({ id }) => id)).toEqual([missed.id]);
    expect(await paymentOf(missed)).toMatchObject({ status: 'refunded' });
    expect(await paymentOf(later)).toMatchObject({ status: 'refunded', userId: host.uid });
  });
});
