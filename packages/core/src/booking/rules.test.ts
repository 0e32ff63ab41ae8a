import { describe, expect, test } from 'vitest';
import { slotState } from './availability';
import { refundDeadline, refundOnCancel } from './refund';
import { reservationStatusSchema } from './schema';
import { canMove, statusAt } from './states';
import { priceOn } from './terms';

const at = (time: string) => Date.parse(time);

describe('the refund rule', () => {
  const booking = { refundUntil: refundDeadline(at('2027-01-16T23:00-06:00'), 24), depositHeldCents: 10_000 };

  test('refunds up to the second, and not after', () => {
    expect(refundOnCancel(booking, true, at('2027-01-15T23:00:00-06:00'))).toBe(10_000);
    expect(refundOnCancel(booking, true, at('2027-01-15T23:00:01-06:00'))).toBe(0);
  });

  test('counts elapsed hours across a change of clocks', () => {
    expect(refundDeadline(at('2027-03-14T23:00-05:00'), 24)).toBe(at('2027-03-13T22:00-06:00'));
  });

  test('refunds at any time when the venue is suspended', () => {
    expect(refundOnCancel(booking, false, at('2027-01-16T22:00-06:00'))).toBe(10_000);
  });
});

describe('states', () => {
  const movesAt = (now: number, ordersCents = 0) =>
    reservationStatusSchema.options.flatMap((status) =>
      reservationStatusSchema.options
        .filter((to) => canMove({ status, closesAt: 100, ordersCents }, to, now))
        .map((to) => `${status}>${to}`),
    );
  const always = [
    'held>confirmed',
    'held>cancelled',
    'confirmed>checked_in',
    'confirmed>cancelled',
    'confirmed>no_show',
    'checked_in>completed',
  ];

  test('allows the two corrections only on the night, and no undo after an order', () => {
    expect(movesAt(100)).toEqual(always);
    expect(movesAt(99).sort()).toEqual([...always, 'checked_in>confirmed', 'no_show>checked_in'].sort());
    expect(movesAt(99, 1)).not.toContain('checked_in>confirmed');
  });

  test.each([
    ['held', 600_000, 'cancelled'],
    ['confirmed', 7_200_000, 'no_show'],
    ['checked_in', 9_000_000, 'completed'],
  ] as const)('%s lapses at %d into %s', (status, when, next) => {
    const reservation = { status, holdExpiresAt: 600_000, arriveAt: 0, closesAt: 9_000_000 };
    expect(statusAt(reservation, when - 1)).toBe(status);
    expect(statusAt(reservation, when)).toBe(next);
  });
});

test('a table is free with no slot, and from the instant that its hold expires', () => {
  const slot = { date: '2027-01-16', tableId: 't', claim: 'c', state: 'held', holdExpiresAt: 50 } as const;
  expect(slotState(undefined, 0)).toBe('available');
  expect(slotState(slot, 49)).toBe('held');
  expect(slotState(slot, 50)).toBe('available');
  expect(slotState({ ...slot, state: 'closed', holdExpiresAt: null }, 50)).toBe('closed');
});

test('date beats weekday beats base', () => {
  const price = (minSpendCents: number) => ({ minSpendCents, depositCents: 1 });
  const table = { ...price(1), weekdayPrices: { 6: price(2) }, datePrices: { '2027-01-23': price(3) } };
  expect(['2027-01-15', '2027-01-16', '2027-01-23'].map((date) => priceOn(table, date))).toEqual(
    [1, 2, 3].map(price),
  );
});
