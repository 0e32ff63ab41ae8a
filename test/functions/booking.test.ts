import { MINUTE } from '@banquette/core/shared/dates';
import { reservationSchema } from '@banquette/core/booking/schema';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  docExists,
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

const reservation = ({ id }) => readDoc(`reservations/${id}`);
const slotPath = ({ venueId, date, tableId }) => `venues/${venueId}/slots/${date}_${tableId}`;
const cancel = (booking, more = {}) =>
  booking.host.call('cancelReservation', { reservationId: booking.id, ...more });

beforeEach(() => setClock(START));

describe('holdTable', () => {
  test('holds for ten minutes at the earliest arrival, and its slot names nobody', async () => {
    const hold = await aHold(await aVenue());
    expect(reservationSchema.parse(hold)).toMatchObject({
      status: 'held',
      minSpendCents: 50_000,
      depositCents: 10_000,
      arriveAt: Date.parse('2027-01-16T22:00-06:00'),
      holdExpiresAt: hold.createdAt + 10 * MINUTE,
    });
    const { tableId, holdExpiresAt, claim } = hold;
    expect(await readDoc(slotPath(hold))).toEqual({
      date: NIGHT,
      tableId,
      state: 'held',
      holdExpiresAt,
      claim,
    });
  });

  test('at 00:15 on a closed Sunday, Saturday night can still be booked for 00:30', async () => {
    const venue = await aVenue({ hours: [{ day: 6, open: '22:00', close: '04:00' }] });
    await setClock('2027-01-17T00:15-06:00');
    expect((await aHold(venue, { arriveTime: '00:30' })).arriveAt).toBe(Date.parse('2027-01-17T06:30Z'));
  });

  test('names what is wrong with a request, and writes nothing', async () => {
    const venue = await aVenue({
      tables: [{ capacity: 4 }, { active: false }],
      hours: [3, 4, 5, 6, 0].map((day) => ({ day, open: '22:00', close: '04:00' })),
    });
    const draft = await aVenue({ status: 'draft' });
    const guest = await aPerson();
    const cases = [
      [{ partySize: 0 }, 'invalid-input'],
      [{ partySize: 2.5 }, 'invalid-input'],
      [{ partySize: 5 }, 'party-too-large'],
      [{ date: '2027-02-30' }, 'invalid-input'],
      [{ date: '2027-01-13' }, 'date-past'],
      [{ date: '2027-02-14' }, 'date-too-far'],
      [{ date: '2027-01-18' }, 'venue-closed'],
      [{ arriveTime: '22:15' }, 'arrival-unavailable'],
      [{ arriveTime: '04:00' }, 'arrival-unavailable'],
      [{ tableId: venue.tables[1].id }, 'table-unavailable'],
      [{ tableId: `${venue.id}_none` }, 'not-found'],
      [{ tableId: draft.table.id }, 'venue-unavailable'],
    ];
    const request = { tableId: venue.table.id, date: NIGHT, partySize: 4 };
    for (const [change, reason] of cases) {
      expect(
        await refusalOf(guest.call('holdTable', { ...request, ...change })),
        JSON.stringify(change),
      ).toBe(reason);
    }
    expect(await readDocs(adminDb.collection('reservations').where('hostId', '==', guest.uid))).toEqual([]);
    await expect(guest.call('holdTable', { ...request, date: '2027-02-13' })).resolves.toHaveProperty(
      'reservationId',
    );
  });

  test('answers a repeated request with its first answer', async () => {
    const [venue, guest] = [await aVenue(), await aPerson()];
    const request = { tableId: venue.table.id, date: NIGHT, partySize: 2, requestId: 'once' };
    const first = await guest.call('holdTable', request);
    await pay(guest, first);
    expect(await guest.call('holdTable', request)).toEqual(first);
    expect(await refusalOf(guest.call('holdTable', { ...request, requestId: 'twice' }))).toBe(
      'table-unavailable',
    );
  });

  test('a new hold releases the old one, on the same table too, and a refused one does not', async () => {
    const venue = await aVenue({ tables: 2 });
    const first = await aHold(venue);
    const { host } = first;
    const second = await aHold(venue, { host, table: venue.tables[1] });
    const third = await aHold(venue, { host, table: venue.tables[1], partySize: 6 });
    await refusalOf(aHold(venue, { host, partySize: 30 }));

    const statuses = await Promise.all(
      [first, second, third].map(async (hold) => (await reservation(hold)).status),
    );
    expect(statuses).toEqual(['cancelled', 'cancelled', 'held']);
    expect(await docExists(slotPath(first))).toBe(false);
    expect(await readDoc(slotPath(third))).toMatchObject({ claim: third.claim });
  });

  test('is limited to 120 in ten minutes', async () => {
    const venue = await aVenue();
    const { host } = await aHold(venue);
    await adminDb.doc(`lastHolds/${host.uid}`).update({ 'rate.count': 119 });
    await aHold(venue, { host });
    expect(await refusalOf(aHold(venue, { host }))).toBe('rate-limited');
    await setClock(START + 12 * MINUTE);
    expect((await aHold(venue, { host })).status).toBe('held');
  });

  test('keeps the terms agreed at the hold', async () => {
    const venue = await aVenue();
    const hold = await aHold(venue);
    await adminDb.doc(`venues/${venue.id}`).update({ cancelHours: 96, taxPercent: 8 });
    await adminDb.doc(`venues/${venue.id}/tables/${hold.tableId}`).update({ depositCents: 30_000 });
    await pay(hold.host, { reservationId: hold.id });
    expect(await reservation(hold)).toMatchObject({ depositHeldCents: 10_000, taxPercent: 0 });
    expect(await cancel(hold)).toEqual({ refundedCents: 10_000 });
  });
});

describe('the end of a hold', () => {
  test('the sweep cancels it after ten minutes, not before', async () => {
    const hold = await aHold(await aVenue());
    await setClock(START + 8 * MINUTE);
    await sweep();
    expect(await reservation(hold)).toMatchObject({ status: 'held' });
    await setClock(hold.holdExpiresAt);
    await sweep();
    expect(await reservation(hold)).toMatchObject({
      status: 'cancelled',
      cancellation: { cause: 'expired' },
    });
    expect(await docExists(slotPath(hold))).toBe(false);
  });

  test('another guest takes it over before the sweep, and neither the sweep nor late money takes it back', async () => {
    const venue = await aVenue();
    const first = await aHold(venue);
    const { paymentId } = await pay(first.host, { reservationId: first.id }, 'test_charged_then_timeout');
    await setClock(first.holdExpiresAt);
    const second = await aHold(venue);

    const late = await first.host.call('confirmPayment', { paymentId, methodToken: 'test_ok' });
    await sweep();
    expect(late.status).toBe('refunded');
    expect(await readDoc(`payments/${paymentId}`)).toMatchObject({
      status: 'refunded',
      refundedCents: 10_000,
    });
    expect(await reservation(first)).toMatchObject({ status: 'cancelled' });
    expect(await reservation(second)).toMatchObject({ status: 'held' });
    expect(await readDoc(slotPath(second))).toMatchObject({ state: 'held', claim: second.claim });
  });

  test('backing out releases a hold, and leaves a booking alone', async () => {
    const venue = await aVenue();
    const hold = await aHold(venue);
    await hold.host.call('releaseHold', { reservationId: hold.id });
    const booking = await aBooking(venue);
    await booking.host.call('releaseHold', { reservationId: booking.id });
    expect(await reservation(hold)).toMatchObject({ status: 'cancelled' });
    expect(await reservation(booking)).toMatchObject({ status: 'confirmed' });
  });
});

describe('cancelReservation', () => {
  test('refunds in time, once, and frees the table', async () => {
    const booking = await aBooking(await aVenue());
    expect([await cancel(booking), await cancel(booking)]).toEqual(Array(2).fill({ refundedCents: 10_000 }));
    expect(await readDoc(`payments/${booking.paymentId}`)).toMatchObject({
      status: 'refunded',
      refundedCents: 10_000,
    });
    expect(await docExists(slotPath(booking))).toBe(false);
  });

  test('asks again when the refund has lapsed meanwhile, then forfeits', async () => {
    const booking = await aBooking(await aVenue(), { arriveTime: '23:00' });
    await setClock('2027-01-15T23:00:01-06:00');
    const refusal = await refusalDetailsOf(cancel(booking, { expectedRefundCents: 10_000 }));
    expect(refusal).toMatchObject({ reason: 'refund-changed', refundCents: 0 });
    expect(await reservation(booking)).toMatchObject({ status: 'confirmed' });
    expect(await cancel(booking, { expectedRefundCents: 0 })).toEqual({ refundedCents: 0 });
    expect(await readDoc(`payments/${booking.paymentId}`)).toMatchObject({
      status: 'succeeded',
      refunds: [],
    });
  });

  test('refunds in full at a suspended venue, however late', async () => {
    const booking = await aBooking(await aVenue());
    await adminDb.doc(`venues/${booking.venueId}`).update({ status: 'suspended' });
    await setClock('2027-01-16T21:00-06:00');
    expect(await cancel(booking)).toEqual({ refundedCents: 10_000 });
  });

  test('is for the host alone, and not for a no-show', async () => {
    const venue = await aVenue();
    const booking = await aBooking(venue);
    expect(await refusalOf(cancel({ ...booking, host: venue.admin }))).toBe('not-host');
    await setClock('2027-01-17T00:00-06:00');
    expect(await refusalOf(cancel(booking))).toBe('wrong-status');
  });
});
