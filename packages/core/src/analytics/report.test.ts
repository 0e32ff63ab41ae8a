import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Reservation } from '../booking/schema';
import { addDays, datesBetween } from '../shared/dates';
import { latestNight, periodBefore, rangeEnding, splitRange } from './range';
import { reportOf } from './report';
import { countNight, type NightRecords } from './totals';

const table = (facts: Partial<Reservation>) =>
  ({
    zone: 'Main floor',
    minSpendCents: 50_000,
    depositHeldCents: 10_000,
    servicePercent: 20,
    taxPercent: 8,
    ordersCents: 0,
    arrivedCount: 0,
    ...facts,
  }) as Reservation;
const night = (date: string, records: Partial<NightRecords>) =>
  countNight(date, { reservations: [], orders: [], tickets: [], ...records });
const figures = (records: Partial<NightRecords>) =>
  reportOf(rangeEnding('2027-01-16', 1), [night('2027-01-16', records)]).now;

describe('the figures of a night', () => {
  it('count two seated tables, a no-show and a cancellation in time, without service and tax', () => {
    const reservations = [
      table({ status: 'completed', ordersCents: 35_000, arrivedCount: 4 }),
      table({ status: 'checked_in', ordersCents: 62_000, arrivedCount: 6 }),
      table({ status: 'no_show' }),
      table({ status: 'cancelled', depositHeldCents: 0 }),
    ];
    expect(figures({ reservations })).toMatchObject({
      bookings: 3,
      covers: 10,
      revenueCents: 122_000,
      ordersCents: 97_000,
      shortfallCents: 15_000,
      forfeitedCents: 10_000,
      averageSpendCents: 48_500,
      attainmentPercent: 50,
      noShowPercent: 33,
    });
  });

  it('take a late cancellation as revenue but no booking, and an expected party the other way round', () => {
    expect(figures({ reservations: [table({ status: 'cancelled' })] })).toMatchObject({
      bookings: 0,
      revenueCents: 10_000,
    });
    expect(
      figures({ reservations: [table({ status: 'confirmed' }), table({ status: 'held' })] }),
    ).toMatchObject({ bookings: 1, revenueCents: 0, noShowPercent: 0 });
  });

  it('keep sold tickets on a line of their own', () => {
    const tickets = (['paid', 'used', 'held', 'released', 'refunded'] as const).map((status) => ({
      status,
      qty: 2,
      totalCents: 7_000,
    }));
    expect(figures({ tickets })).toMatchObject({ ticketsSold: 4, ticketCents: 14_000, revenueCents: 0 });
  });
});

describe('a report', () => {
  it('shows zeros for an empty range', () => {
    const report = reportOf(rangeEnding('2027-01-16', 7), []);
    expect(new Set(Object.values(report.now))).toEqual(new Set([0]));
    expect(report.series).toHaveLength(7);
  });

  it('sets each night beside its match in the period before, and ranks only the range', () => {
    const spent = (ordersCents: number, zone: string) => ({
      reservations: [table({ status: 'completed', ordersCents, zone })],
    });
    const report = reportOf(rangeEnding('2027-01-16', 7), [
      night('2027-01-09', spent(60_000, 'Roof')),
      night('2027-01-15', spent(70_000, 'Lounge')),
      night('2027-01-16', spent(90_000, 'Lounge')),
    ]);
    expect(report.series.at(-1)).toMatchObject({
      now: { revenueCents: 90_000 },
      before: { revenueCents: 60_000 },
    });
    expect(report.zones).toEqual([{ name: 'Lounge', count: 2, cents: 160_000 }]);
    expect(report.weekdays.map(({ name }) => name)).toEqual(['Saturday', 'Friday']);
  });
});

describe('a range', () => {
  it('has a period before it of the same length', () => {
    expect(periodBefore({ from: '2027-01-01', to: '2027-01-07' })).toEqual({
      from: '2026-12-25',
      to: '2026-12-31',
    });
  });

  it('splits into a few bars that hold each night once', () => {
    fc.assert(
      fc.property(fc.nat(800), fc.integer({ min: 1, max: 1098 }), (days, nights) => {
        const range = rangeEnding(addDays('2027-01-01', days), nights);
        const parts = splitRange(range);
        expect(parts.length).toBeLessThanOrEqual(38);
        expect(parts.flatMap(({ from, to }) => datesBetween(from, to))).toEqual(
          datesBetween(range.from, range.to),
        );
      }),
      { seed: 16 },
    );
  });

  it('takes Saturday as the latest night on a Monday, at a club that opens on Saturdays', () => {
    const club = {
      timeZone: 'America/Chicago',
      hours: [{ day: 6, open: '22:00', close: '04:00' }],
      specialNights: {},
      bookingWindowDays: 30,
    };
    expect(latestNight(club, Date.parse('2027-01-18T09:00-06:00'))).toBe('2027-01-16');
    expect(latestNight(club, Date.parse('2027-01-23T22:00-06:00'))).toBe('2027-01-23');
  });
});
