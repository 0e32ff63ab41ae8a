import { expect, it } from 'vitest';
import { receiptLines, totalOf } from './lines';
import type { AdjustmentKind } from './schema';

const round = (qty: number, priceCents: number, ...kinds: AdjustmentKind[]) => ({
  items: [{ menuItemId: 'vodka', name: 'Vodka', qty, priceCents }],
  adjustments: kinds.map((kind, index) => ({ id: String(index), menuItemId: 'vodka', kind, qty: 1 })),
});

it('leaves voids and comps out of what counts toward the minimum', () => {
  expect(totalOf(round(3, 30_000, 'void', 'comp'))).toBe(30_000);
});

it('joins rounds of one item at one price on the receipt, shows comps and drops voids', () => {
  const rounds = [
    round(3, 30_000, 'void', 'comp'),
    round(1, 30_000),
    round(1, 32_000),
    round(1, 35_000, 'void'),
  ];
  expect(receiptLines(rounds)).toMatchObject([
    { qty: 2, cents: 60_000, comped: false },
    { qty: 1, cents: 0, comped: true },
    { qty: 1, cents: 32_000, comped: false },
  ]);
});
