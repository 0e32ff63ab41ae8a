import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, idSchema, nothing, reasonSchema, requestIdSchema } from '../contract/fields';
import {
  adjustmentKindSchema,
  MAX_ORDER_LINES,
  quantitySchema,
  settlementSchema,
  tabFiguresSchema,
} from './schema';

const onTab = z.object({ reservationId: idSchema, requestId: requestIdSchema });

export const adjustmentSchema = z.object({
  kind: adjustmentKindSchema,
  qty: quantitySchema,
  reason: reasonSchema,
});

const amountSchema = centsSchema.min(1, 'Enter an amount above zero.');
export const tablePaymentSchema = z
  .object({ method: settlementSchema.shape.method, amountCents: amountSchema, outstandingCents: z.int() })
  .refine(({ amountCents, outstandingCents }) => amountCents <= Math.abs(outstandingCents), {
    path: ['amountCents'],
    error: 'That is more than is outstanding. Leave tips out.',
  });
export const depositRefundSchema = z.object({ amountCents: amountSchema, reason: reasonSchema });

export const ordersCalls = {
  placeOrder: {
    access: 'orders',
    input: onTab.extend({
      items: z
        .array(z.object({ menuItemId: idSchema, qty: quantitySchema }))
        .min(1, 'Add at least one item.')
        .max(MAX_ORDER_LINES, `An order has at most ${MAX_ORDER_LINES} lines.`),
    }),
    output: tabFiguresSchema,
  },
  /** Voids or comps some of one line. */
  adjustOrder: {
    access: 'adjust',
    input: onTab.extend({ orderId: idSchema, menuItemId: idSchema, ...adjustmentSchema.shape }),
    output: tabFiguresSchema,
  },
  /**
   * Records all or part of what is outstanding as collected, or as handed back when the party has paid too much.
   * `outstandingCents` is the figure that staff saw, so that two tablets cannot collect the same money.
   */
  settleTab: {
    access: 'orders',
    input: tablePaymentSchema.safeExtend(onTab.shape),
    output: nothing,
  },
  undoSettlement: {
    access: 'adjust',
    input: z.object({ reservationId: idSchema, settlementId: idSchema, reason: reasonSchema }),
    output: nothing,
  },
  refundDeposit: { access: 'adjust', input: onTab.extend(depositRefundSchema.shape), output: nothing },
} satisfies Calls;

export const ordersReasons = {
  'not-seated': 'This party is not checked in, so it has no tab yet.',
  'item-unavailable': 'An item in this order is no longer available.',
  'tab-too-large': 'That would take the tab past the largest amount that can be recorded.',
  'already-adjusted': 'Fewer of that item are left on the tab. Check it and try again.',
  'tab-changed': 'The tab has changed. Check the new amount, then record the payment.',
} satisfies Reasons;
