import { expect, it } from 'vitest';
import { allInEach, billOf } from './bill';

const terms = { minSpendCents: 50000, depositHeldCents: 10000, servicePercent: 0, taxPercent: 0 };
const withRates = { ...terms, servicePercent: 20, taxPercent: 8 };

it.each([
  ['under the minimum', { ...terms, ordersCents: 35000 }, 15000, 40000],
  ['over the minimum', { ...terms, ordersCents: 62000 }, 0, 52000],
  ['after a void of 50.00', { ...terms, ordersCents: 30000 }, 20000, 40000],
  [
    'with 40.00 of the deposit refunded',
    { ...terms, ordersCents: 35000, depositHeldCents: 6000 },
    15000,
    44000,
  ],
  ['with service and tax', { ...withRates, ordersCents: 50000 }, 0, 54000],
])('works out the balance and the amount to collect %s', (_, table, balanceCents, toCollectCents) => {
  expect(billOf(table)).toMatchObject({ balanceCents, toCollectCents });
});

it('takes service and tax on the minimum when orders fall short, and neither on the other', () => {
  expect(billOf({ ...withRates, ordersCents: 100 })).toMatchObject({
    serviceCents: 10000,
    taxCents: 4000,
    totalCents: 64000,
  });
});

it('prices a table for each of the party, never under', () => {
  expect(allInEach(withRates, 8)).toBe(8000);
  expect(allInEach(terms, 3)).toBe(16667);
});
