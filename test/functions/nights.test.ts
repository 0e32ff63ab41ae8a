import type { Reservation } from '@banquette/core/booking/schema';
import { MINUTE } from '@banquette/core/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBooking,
  adminDb,
  aHold,
  aVenue,
  NIGHT,
  readDoc,
  refusalOf,
  setClock,
  START,
  sweep,
} from '../support';

const reread = ({ id }: Reservation) => readDoc<Reservation>(`reservations/${id}`);
const refundOf = ({ id }: Reservation) => ({ reason: 'Private hire', reservationIds: [id] });

beforeEach(() => setClock(START));

describe('closeTable', () => {
  it('closes one table on one date, and opens it again', async () => {
    const venue = await aVenue();
    const place = { tableId: venue.table.id, date: NIGHT };
    await venue.admin.call('closeTable', place);
    await venue.admin.call('closeTable', place);

    expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
    expect(await aHold(venue, { date: '2027-01-17' })).toMatchObject({ status: 'held' });
    await venue.admin.call('closeTable', { ...place, closed: false });
    expect(await aHold(venue)).toMatchObject({ status: 'held' });
    expect(await refusalOf(venue.admin.call('closeTable', { ...place, date: '2027-01-13' }))).toBe(
      'date-past',
    );
  });

  it('protects a booking, which opening the table never frees', async () => {
    const venue = await aVenue();
    const booking = await aBooking(venue);
    const place = { tableId: venue.table.id, date: NIGHT };

    await venue.admin.call('closeTable', { ...place, closed: false });
    expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
    expect(await refusalOf(venue.admin.call('closeTable', place))).toBe('has-bookings');

    await venue.admin.call('closeTable', { ...place, refund: refundOf(booking) });
    expect((await reread(booking)).cancellation).toMatchObject({
      refundedCents: 10_000,
      reason: 'Private hire',
    });
    expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
  });

  it('never cancels a party that is seated', async () => {
    const venue = await aVenue();
    const booking = await aBooking(venue);
    await adminDb.doc(`reservations/${booking.id}`).update({ status: 'checked_in' });
    const close = { tableId: venue.table.id, date: NIGHT, refund: refundOf(booking) };

    expect(await refusalOf(venue.admin.call('closeTable', close))).toBe('has-bookings');
  });

  it('takes over an expired hold, and the sweep leaves the closure alone', async () => {
    const venue = await aVenue();
    const hold = await aHold(venue);
    await setClock(START + 11 * MINUTE);
    await venue.admin.call('closeTable', { tableId: venue.table.id, date: NIGHT });
    await sweep();

    expect((await reread(hold)).cancellation).toMatchObject({ cause: 'expired' });
    expect(await refusalOf(aHold(venue))).toBe('table-unavailable');
  });
});

describe('savePrices', () => {
  it('charges the date’s price over the weekday’s over the base', async () => {
    const venue = await aVenue();
    const set = (when: string | number, minSpendCents: number | null) =>
      venue.admin.call('savePrices', {
        venueId: venue.id,
        when,
        prices: { [venue.table.id]: minSpendCents === null ? null : { minSpendCents, depositCents: 20_000 } },
      });
    await set(6, 80_000);
    await set(NIGHT, 200_000);
    await set('2027-01-30', 200_000);
    await set('2027-01-30', null);

    const dates = [NIGHT, '2027-01-23', '2027-01-30', '2027-01-17'];
    const holds = await Promise.all(dates.map((date) => aHold(venue, { date })));
    expect(holds.map((hold) => hold.minSpendCents)).toEqual([200_000, 80_000, 80_000, 50_000]);
    expect(await refusalOf(set(6, 19_999))).toBe('invalid-input');
  });

  it('prices no table of another venue', async () => {
    const [venue, other] = await Promise.all([aVenue(), aVenue()]);
    const prices = { [other.table.id]: { minSpendCents: 0, depositCents: 0 } };
    expect(await refusalOf(venue.admin.call('savePrices', { venueId: venue.id, when: 6, prices }))).toBe(
      'not-found',
    );
  });
});

describe('saveSpecialNight', () => {
  const late = { name: 'Anniversary', hours: { open: '21:00', close: '08:00' } };

  it('offers the longer night, and keeps earlier bookings’ tables until the new close', async () => {
    const venue = await aVenue({ tables: 2 });
    const earlier = await aBooking(venue);
    await venue.admin.call('saveSpecialNight', { venueId: venue.id, date: NIGHT, special: late });

    const hold = await aHold(venue, { table: venue.tables[1], arriveTime: '07:30' });
    expect(hold.arriveAt).toBe(Date.parse('2027-01-17T13:30Z'));
    expect(await reread(earlier)).toMatchObject({
      status: 'confirmed',
      closesAt: Date.parse('2027-01-17T14:00Z'),
    });
  });

  it.each([
    ['closed', null],
    ['opened after the party arrives', { open: '23:00', close: '04:00' }],
  ])('protects a booking when its night is %s', async (_, hours) => {
    const venue = await aVenue();
    const booking = await aBooking(venue, { arriveTime: '22:00' });
    const save = { venueId: venue.id, date: NIGHT, special: { name: '', hours } };

    expect(await refusalOf(venue.admin.call('saveSpecialNight', save))).toBe('has-bookings');
    await venue.admin.call('saveSpecialNight', { ...save, refund: refundOf(booking) });
    expect((await reread(booking)).cancellation).toMatchObject({ cause: 'venue', refundedCents: 10_000 });
    expect(await refusalOf(aHold(venue, { arriveTime: '22:00' }))).toBe(
      hours ? 'arrival-unavailable' : 'venue-closed',
    );

    await venue.admin.call('saveSpecialNight', { ...save, special: null });
    expect(await aHold(venue, { arriveTime: '22:00' })).toMatchObject({ status: 'held' });
  });

  it('refuses hours that start before the night before has ended', async () => {
    const venue = await aVenue();
    const special = { name: 'Afters', hours: { open: '03:00', close: '09:00' } };
    expect(
      await refusalOf(venue.admin.call('saveSpecialNight', { venueId: venue.id, date: NIGHT, special })),
    ).toBe('nights-overlap');
  });
});
