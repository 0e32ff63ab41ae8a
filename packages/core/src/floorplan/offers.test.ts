import { expect, test } from 'vitest';
import { offersOn, similarOffers } from './offers';

const date = '2027-01-16';
const table = (id, more = {}) => ({
  ...{ id, zone: 'Main', capacity: 6, minSpendCents: 100_000, depositCents: 0, x: 0, y: 0, w: 3, h: 3 },
  ...{ weekdayPrices: {}, datePrices: {}, active: true, ...more },
});

test('a guest who loses a table is offered the three free ones most like it', () => {
  const tables = [
    table('lost'),
    table('dear', { minSpendCents: 400_000 }),
    table('elsewhere', { zone: 'Lounge' }),
    table('close', { minSpendCents: 110_000 }),
    table('expired'),
    table('small', { capacity: 3 }),
    table('off sale', { active: false }),
  ];
  const slots = [
    { tableId: 'lost', state: 'held', holdExpiresAt: 101 },
    { tableId: 'expired', state: 'held', holdExpiresAt: 100 },
  ];
  const offers = offersOn(tables, slots, { date, partySize: 4 }, 100);
  expect(offers[0].state).toBe('held');
  expect(similarOffers(offers[0], offers).map((offer) => offer.table.id)).toEqual([
    'expired',
    'close',
    'elsewhere',
  ]);
});
