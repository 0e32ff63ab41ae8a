import { beforeAll, describe, expect, it } from 'vitest';
import {
  aBooking,
  aPerson,
  aVenue,
  pay,
  refusalDetailsOf,
  setClock,
  sweep,
  type TestVenue,
} from '../support';
import { aMenuItem, seat } from '../support/tabs';

const date = '2026-12-31';
let venue: TestVenue;
const nights = (from: string, to = from) => ({ venueId: venue.id, from, to });

beforeAll(async () => {
  await setClock('2026-12-28T12:00-06:00');
  venue = await aVenue({ tables: [{}, { zone: 'Roof' }, {}, {}], servicePercent: 20, taxPercent: 8 });
  const { admin } = venue;
  const book = async (index: number, partySize: number, displayName: string) =>
    aBooking(venue, { date, table: venue.tables[index], partySize, host: await aPerson({ displayName }) });
  const four = await book(0, 4, '=2+3');
  const six = await book(1, 6, 'Zoë, "Z"');
  await book(2, 2, 'No Show');
  const cancelled = await book(3, 2, 'In Time');
  await cancelled.host.call('cancelReservation', { reservationId: cancelled.id });

  const event = {
    venueId: venue.id,
    title: 'New Year',
    date,
    startTime: '22:00',
    endTime: '04:00',
    ticketPriceCents: 3_500,
  };
  const { eventId } = await admin.call('saveEvent', event);
  await pay(four.host, await four.host.call('holdTickets', { eventId, qty: 2 }));

  await setClock('2026-12-31T22:30-06:00');
  await Promise.all([seat(venue, four), seat(venue, six)]);
  await setClock('2027-01-01T02:00-06:00');
  for (const [booking, name, priceCents] of [
    [four, 'Gin', 35_000],
    [six, 'Champagne', 62_000],
  ] as const) {
    const { id: menuItemId } = await aMenuItem(venue, name, priceCents);
    await admin.call('placeOrder', { reservationId: booking.id, items: [{ menuItemId, qty: 1 }] });
  }
  await sweep();
});

describe('Analytics', () => {
  it('counts orders at 02:00 on 1 January for 31 December, with tickets apart', async () => {
    expect(await venue.admin.call('getAnalytics', nights(date))).toMatchObject({
      now: {
        bookings: 3,
        covers: 10,
        revenueCents: 122_000,
        averageSpendCents: 48_500,
        attainmentPercent: 50,
        ticketsSold: 2,
        ticketCents: 7_000,
      },
      zones: [
        { name: 'Roof', count: 1, cents: 62_000 },
        { name: 'Main floor', count: 2, cents: 60_000 },
      ],
      topItems: [{ name: 'Champagne' }, { name: 'Gin' }],
    });
    expect(await venue.admin.call('getAnalytics', nights('2027-01-01'))).toMatchObject({
      now: { bookings: 0, revenueCents: 0, averageSpendCents: 0 },
      before: { revenueCents: 122_000 },
    });
  });

  it.each([
    ['2027-01-02', '2027-01-01', /before the first/],
    ['2020-01-01', '2027-01-01', /three years/],
    ['2027-02-30', '2027-03-01', /YYYY-MM-DD/],
  ])('says what is wrong with the range %s to %s', async (from, to, message) => {
    expect((await refusalDetailsOf(venue.admin.call('getAnalytics', nights(from, to)))).message).toMatch(
      message,
    );
  });
});

describe('the CSV export', () => {
  async function exported(kind: 'bookings' | 'orders') {
    const { csv, next } = await venue.admin.call('exportCsv', {
      ...nights('2026-12-18', '2027-01-09'),
      kind,
    });
    expect(next).toBeNull();
    return csv.split('\r\n');
  }

  it('has one header and a row for each booking, with names as text', async () => {
    expect(await exported('bookings')).toEqual([
      expect.stringMatching(/^\ufeffNight,Table,Zone,Name,Arrival,Status,/),
      expect.stringContaining(
        "2026-12-31,T1,Main floor,'=2+3,2026-12-31 22:00,checked_in,app,4,4,USD,500.00,350.00,150.00,0.00,500.00,100.00,40.00,100.00,0.00,0.00,540.00,",
      ),
      expect.stringContaining(',"Zoë, ""Z""",'),
      expect.stringContaining(',no_show,app,2,0,USD,500.00,0.00,0.00,100.00,100.00,0.00,'),
      expect.stringContaining(',cancelled,'),
      '',
    ]);
  });

  it("has a row for each item ordered, at the venue's time", async () => {
    expect((await exported('orders')).slice(1)).toEqual([
      expect.stringMatching(/^2026-12-31,T1,.*,2027-01-01 02:0\d,Gin,1,0,0,USD,350.00,350.00,/),
      expect.stringContaining('Champagne'),
      '',
    ]);
  });
});
