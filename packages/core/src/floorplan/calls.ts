import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { idSchema, reasonSchema, requestIdSchema, venueIdSchema } from '../contract/fields';
import { landmarkSchema, MAX_LANDMARKS, MAX_TABLES, tableInputSchema } from './schema';

/** How many bookings one change can cancel. */
export const MAX_DISPLACED = 300;

/**
 * A manager's answer to `has-bookings`, which lists the `reservationIds` that a change would cancel. It names
 * them, so that a booking made since is never cancelled unseen.
 */
export const refundConsentSchema = z.object({
  reason: reasonSchema,
  reservationIds: z.array(idSchema).max(MAX_DISPLACED),
});
export type RefundConsent = z.infer<typeof refundConsentSchema>;

export const floorplanCalls = {
  /** Replaces the plan: a stored table that `tables` leaves out is removed. */
  saveFloorplan: {
    access: 'floorplan',
    input: z.object({
      venueId: venueIdSchema,
      tables: z.array(tableInputSchema).max(MAX_TABLES, `A floorplan has at most ${MAX_TABLES} tables.`),
      landmarks: z
        .array(landmarkSchema)
        .max(MAX_LANDMARKS, `A floorplan has at most ${MAX_LANDMARKS} landmarks.`)
        .optional(),
      /** The `floorplanVersion` that the edit started from. */
      version: z.int().min(0).optional(),
      refund: refundConsentSchema.optional(),
      requestId: requestIdSchema,
    }),
    output: z.object({ tableIds: z.array(idSchema), version: z.int() }),
  },
} satisfies Calls;

export const floorplanReasons = {
  'floorplan-changed': 'Someone else saved the floorplan while you were editing. Your draft is still here.',
  'tables-overlap': 'Two things on the floorplan overlap. Move one of them.',
  'table-name-repeated': 'Two tables have the same name. Rename one of them.',
  'has-bookings': 'That would cancel bookings. Move them first, or refund them in full.',
  'too-many-bookings': `That would cancel more than ${MAX_DISPLACED} bookings. Change fewer tables at a time.`,
} satisfies Reasons;
