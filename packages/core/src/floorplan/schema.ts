import * as z from 'zod';
import { centsSchema, idSchema, requiredText, venueIdSchema } from '../contract/fields';

export const MAX_TABLES = 300;
export const MAX_LANDMARKS = 40;
export const MAX_TABLE_CAPACITY = 50;
export const MAX_TABLE_NAME = 20;
export const GRID_CELLS = 1000;

const offsetSchema = z.int('Use whole grid cells.').min(0).max(GRID_CELLS);

/** A place on the floor, in grid cells. */
const boxSchema = z.object({
  x: offsetSchema,
  y: offsetSchema,
  w: offsetSchema.min(1),
  h: offsetSchema.min(1),
});

export const landmarkSchema = boxSchema.extend({ kind: z.enum(['dj', 'dance-floor', 'bar', 'entrance']) });
export type Landmark = z.infer<typeof landmarkSchema>;

export const LANDMARK_NAMES: Record<Landmark['kind'], string> = {
  dj: 'DJ',
  'dance-floor': 'Dance floor',
  bar: 'Bar',
  entrance: 'Entrance',
};

const amountsSchema = z.object({ minSpendCents: centsSchema, depositCents: centsSchema });
export type Price = z.infer<typeof amountsSchema>;

export const depositWithinMinimum = z.refine<Price>((price) => price.depositCents <= price.minSpendCents, {
  path: ['depositCents'],
  error: 'The deposit cannot be more than the minimum spend.',
});

export const priceSchema = amountsSchema.check(depositWithinMinimum);

/** `venues/{venueId}/tables/{id}` */
export const tableSchema = boxSchema.extend({
  id: idSchema,
  venueId: venueIdSchema,
  name: requiredText(MAX_TABLE_NAME, 'Name the table.'),
  zone: requiredText(30, 'Name the zone.'),
  shape: z.enum(['rect', 'round']),
  capacity: z
    .int('Give the seats as a whole number.')
    .min(1, 'A table seats at least one.')
    .max(MAX_TABLE_CAPACITY, `A table seats at most ${MAX_TABLE_CAPACITY}.`),
  ...amountsSchema.shape,
  /** By weekday, "0" for Sunday. */
  weekdayPrices: z.record(z.string().regex(/^[0-6]$/), priceSchema),
  /** By date, for special nights. */
  datePrices: z.record(z.string(), priceSchema),
  active: z.boolean(),
});
export type Table = z.infer<typeof tableSchema>;

/** A table in a save. What is left out stays as it is stored. */
export const tableInputSchema = tableSchema
  .omit({ venueId: true, datePrices: true })
  .partial({ id: true, shape: true, weekdayPrices: true, active: true })
  /** A duplicate starts with the weekday and date prices of the table that it copies. */
  .extend({ copyOf: idSchema.optional() })
  .check(depositWithinMinimum);
export type TableInput = z.infer<typeof tableInputSchema>;
