import { z } from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { dateSchema, idSchema, nothing, venueIdSchema } from '../contract/fields';
import { refundConsentSchema } from '../floorplan/calls';
import { MAX_TABLES, priceSchema } from '../floorplan/schema';
import { venueSchema } from '../venues/schema';

export const MAX_SPECIAL_NIGHTS = 120;

/** By table id. A table that is left out has its usual price. */
const pricesSchema = z
  .record(idSchema, priceSchema)
  .refine((prices) => Object.keys(prices).length <= MAX_TABLES, `Price at most ${MAX_TABLES} tables.`);

export const specialNightSchema = venueSchema.shape.specialNights.valueType;
export type SpecialNight = z.infer<typeof specialNightSchema>;

export const nightsCalls = {
  closeTable: {
    access: 'floorplan',
    input: z.object({
      tableId: idSchema,
      date: dateSchema,
      /** False opens it again. */
      closed: z.boolean().default(true),
      refund: refundConsentSchema.optional(),
    }),
    output: nothing,
  },
  saveSpecialNight: {
    access: 'floorplan',
    input: z.object({
      venueId: venueIdSchema,
      date: dateSchema,
      /** Null returns the date to the weekly hours. */
      special: specialNightSchema.nullable(),
      refund: refundConsentSchema.optional(),
    }),
    output: nothing,
  },
  savePrices: {
    access: 'floorplan',
    input: z.object({
      venueId: venueIdSchema,
      /** A date, or a weekday with 0 for Sunday. */
      when: z.union([dateSchema, z.int().min(0).max(6)]),
      prices: pricesSchema,
    }),
    output: nothing,
  },
} satisfies Calls;

export const nightsReasons = {
  'too-many-special-nights': `A venue can plan at most ${MAX_SPECIAL_NIGHTS} special nights ahead.`,
  'nights-overlap': 'Those hours run into the night before or the night after.',
} satisfies Reasons;
