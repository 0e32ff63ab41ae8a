import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { dateSchema, idSchema, nothing, venueIdSchema } from '../contract/fields';
import { refundConsentSchema } from '../floorplan/calls';
import { MAX_TABLES, priceSchema } from '../floorplan/schema';
import { venueSchema } from '../venues/schema';
import { MAX_SPECIAL_NIGHTS } from './special';

/** By table id. Null returns a table to its usual price, and one that is left out stays as it is. */
const pricesSchema = z
  .record(idSchema, priceSchema.nullable())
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
