import { z } from 'zod';
import { centsSchema, idSchema, requiredText, venueIdSchema } from '../contract/fields';

export const MAX_TABLE_CAPACITY = 50;
const GRID_CELLS = 1000;

/** A place on the floor, in grid cells. */
const boxSchema = z.object({
  x: z.int().min(0).max(GRID_CELLS),
  y: z.int().min(0).max(GRID_CELLS),
  w: z.int().min(1).max(GRID_CELLS),
  h: z.int().min(1).max(GRID_CELLS),
});

export const landmarkSchema = boxSchema.extend({ kind: z.enum(['dj', 'dance-floor', 'bar', 'entrance']) });
export type Landmark = z.infer<typeof landmarkSchema>;

export const priceSchema = z.object({ minSpendCents: centsSchema, depositCents: centsSchema });
export type Price = z.infer<typeof priceSchema>;

/** `venues/{venueId}/tables/{id}` */
export const tableSchema = boxSchema.extend({
  id: idSchema,
  venueId: venueIdSchema,
  name: requiredText(20, 'Name the table.'),
  zone: requiredText(30, 'Name the zone.'),
  shape: z.enum(['rect', 'round']),
  capacity: z.int().min(1).max(MAX_TABLE_CAPACITY),
  ...priceSchema.shape,
  /** By weekday, "0" for Sunday. */
  weekdayPrices: z.record(z.string(), priceSchema),
  /** By date, for special nights. */
  datePrices: z.record(z.string(), priceSchema),
  active: z.boolean(),
});
export type Table = z.infer<typeof tableSchema>;
