import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumOf } from '../shared/money';
import { holdsTicket, newStock, ticketsLeft, withHold, withoutHold } from './stock';

const CAP = 12;
const HOLD_STEPS = 6;

const step = fc.record({
  kind: fc.constantFrom('ask', 'ask', 'pay', 'release'),
  qty: fc.integer({ min: 1, max: 10 }),
  pick: fc.nat(),
});

it('keeps the answer that each hold got on landing, and never goes past the cap', () => {
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      let stock = newStock({ id: 'event', ticketCap: CAP });
      let granted = [];
      const refused = [];
      steps.forEach(({ kind, qty, pick }, now) => {
        granted = granted.filter(({ expiresAt }) => now < expiresAt);
        if (kind === 'ask') {
          const hold = { ticketId: `ticket-${now}`, qty, expiresAt: now + HOLD_STEPS };
          stock = withHold(stock, hold);
          (holdsTicket(stock, hold.ticketId) ? granted : refused).push(hold);
        } else if (granted.length > 0) {
          const [hold] = granted.splice(pick % granted.length, 1);
          stock = withoutHold(stock, hold.ticketId, now);
          if (kind === 'pay') stock.sold += hold.qty;
        }

        const counts = ({ ticketId }) => holdsTicket(stock, ticketId);
        expect([...granted, ...refused].filter(counts)).toEqual(granted);
        expect(stock.sold + sumOf(granted, (hold) => hold.qty) + ticketsLeft(stock, now)).toBe(CAP);
      });
    }),
    { seed: 1 },
  );
});

it('lets a small order past a large one that did not fit', () => {
  const holds = [2, 2, 1].map((qty, index) => ({ ticketId: `ticket-${index}`, qty, expiresAt: 1 }));
  const stock = { id: 'event', cap: 3, sold: 0, holds };
  expect(holds.map(({ ticketId }) => holdsTicket(stock, ticketId))).toEqual([true, false, true]);
});
