import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CITIES } from './cities';
import {
  applyRate,
  formatMoney,
  formatMoneyExact,
  MAX_CENTS,
  moneyInputText,
  parseMoney,
  splitEvenly,
  splitInProportion,
  sumOf,
} from './money';

const seeded = { seed: 16, numRuns: 500 };
const amount = fc.integer({ min: 0, max: MAX_CENTS });

describe('showing money', () => {
  it('drops the decimals of a whole amount, except on bills', () => {
    expect(formatMoney(120000, 'USD')).toBe('$1,200');
    expect(formatMoney(120050, 'USD')).toBe('$1,200.50');
    expect(formatMoneyExact(120000, 'USD')).toBe('$1,200.00');
  });

  it('gives yen no minor unit', () => {
    expect(formatMoneyExact(15000, 'JPY')).toBe('¥15,000');
    expect(moneyInputText(15000, 'JPY')).toBe('15000');
  });
});

describe('typed money', () => {
  it.each([
    ['1,250.50', 'USD', 125050],
    ['1.250,50', 'USD', 125050],
    ['$1 250.50', 'USD', 125050],
    ['19,99', 'USD', 1999],
    ['1,250', 'USD', 125000],
    ['1.250.000', 'EUR', 125000000],
    ['1\u202f250,5 €', 'EUR', 125050],
    ["chf 1'250.50", 'CHF', 125050],
    ['₹1,25,000', 'INR', 12500000],
    ['.5', 'USD', 50],
    ['500.', 'USD', 50000],
    ['0', 'USD', 0],
    ['¥15,000', 'JPY', 15000],
    ['15.000', 'JPY', 15000],
    ['１５０００円', 'JPY', 15000],
  ])('reads %s in %s as %i', (typed, currency, cents) => {
    expect(parseMoney(typed, currency)).toEqual({ ok: true, cents });
  });

  it.each([
    ['1.250', 'EUR', '1.250 can be read two ways. Type 1250 or 1.25.'],
    [' ', 'USD', 'Enter an amount.'],
    ['-$5', 'USD', 'An amount cannot be negative.'],
    ['150.50', 'JPY', 'JPY amounts have no decimals.'],
    ['9999999999999', 'USD', 'The most is $1,000,000,000.'],
  ])('says what is wrong with "%s" in %s', (typed, currency, message) => {
    expect(parseMoney(typed, currency)).toEqual({ ok: false, message });
  });

  it.each(['1e3', '5k', '.', '0,250', '1,2,3', '12.3456', '1,250,50', '12 50', 'NaN'])(
    'does not guess at %s',
    (typed) => {
      expect(parseMoney(typed, 'USD').ok).toBe(false);
    },
  );

  it('reads back whatever the app shows, in every currency', () => {
    fc.assert(
      fc.property(amount, fc.constantFrom(...CITIES), (cents, { currency }) => {
        for (const show of [formatMoney, formatMoneyExact, moneyInputText]) {
          expect(parseMoney(show(cents, currency), currency)).toEqual({ ok: true, cents });
        }
      }),
      seeded,
    );
  });
});

it.each([
  [50000, 20, 10000],
  [10, 5, 1],
  [9, 5, 0],
  [3000, 1.15, 35],
  [50000, 8.875, 4438],
])('takes a rate half up: %i at %d percent is %i', (cents, percent, result) => {
  expect(applyRate(cents, percent)).toBe(result);
});

describe('splitting', () => {
  it('gives the odd cent to the first', () => {
    expect(splitEvenly(10000, 3)).toEqual([3334, 3333, 3333]);
    expect(splitInProportion(4000, [3334, 3333, 3333])).toEqual([1334, 1333, 1333]);
  });

  it('evenly loses no cent', () => {
    fc.assert(
      fc.property(amount, fc.integer({ min: 1, max: 60 }), (cents, parts) => {
        const shares = splitEvenly(cents, parts);
        expect(sumOf(shares, Number)).toBe(cents);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      }),
      seeded,
    );
  });

  it('in proportion loses no cent and returns nobody more than they paid', () => {
    fc.assert(
      fc.property(fc.array(amount, { maxLength: 12 }), amount, (paid, wanted) => {
        const refund = Math.min(wanted, sumOf(paid, Number));
        const shares = splitInProportion(refund, paid);
        expect(sumOf(shares, Number)).toBe(refund);
        shares.forEach((share, index) => expect(share).toBeLessThanOrEqual(paid[index]!));
      }),
      seeded,
    );
  });
});
