import * as z from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, venueIdSchema } from '../contract/fields';

export const MAX_QUANTITY = 99;
export const MAX_ORDER_LINES = 100;

export const quantitySchema = z
  .int('Give the quantity as a whole number.')
  .min(1, 'The quantity is at least 1.')
  .max(MAX_QUANTITY, `The quantity is at most ${MAX_QUANTITY}.`);

/** A void was never served. A comp was served, and is on the house. */
export const adjustmentKindSchema = z.enum(['void', 'comp']);
export type AdjustmentKind = z.infer<typeof adjustmentKindSchema>;

export const tabFiguresSchema = z.object({
  ordersCents: centsSchema,
  balanceCents: centsSchema,
  toCollectCents: centsSchema,
});
export type TabFigures = z.infer<typeof tabFiguresSchema>;

/** `reservations/{reservationId}/orders/{id}`: one round. The party reads it, so reasons go to the audit log. */
export const orderSchema = z.object({
  id: idSchema,
  reservationId: idSchema,
  venueId: venueIdSchema,
  date: dateSchema,
  /** With the name and price at the time, one line for each menu item. */
  items: z.array(z.object({ menuItemId: idSchema, name: z.string(), qty: z.int(), priceCents: centsSchema })),
  adjustments: z.array(
    z.object({ id: idSchema, menuItemId: idSchema, kind: adjustmentKindSchema, qty: quantitySchema }),
  ),
  /** Without voids and comps. */
  totalCents: centsSchema,
  /** The answer that placing it gave, for a repeat of that request. */
  tabAfter: tabFiguresSchema,
  createdBy: idSchema,
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** Money that changed hands at the table. It is negative when the venue handed some back. */
export const settlementSchema = z.object({
  id: idSchema,
  method: z.enum(['cash', 'terminal']),
  amountCents: z.int(),
  at: instantSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;
