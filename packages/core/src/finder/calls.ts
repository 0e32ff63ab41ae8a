import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, dateSchema, idSchema } from '../contract/fields';
import { priceSchema, tableSchema } from '../floorplan/schema';
import { findCity } from '../shared/cities';
import { venueSchema } from '../venues/schema';

const wishSchema = z.object({
  city: z.string().refine((slug) => findCity(slug) !== undefined, 'Choose a city from the list.'),
  date: dateSchema,
  partySize: tableSchema.shape.capacity,
  /** All-in, for one person. */
  maxEachCents: centsSchema.nullable().default(null),
});
export type Wish = z.infer<typeof wishSchema>;

const foundTableSchema = priceSchema.extend({
  venue: venueSchema.pick({
    id: true,
    name: true,
    area: true,
    lat: true,
    lng: true,
    currency: true,
    photos: true,
    ratingAvg: true,
    ratingCount: true,
  }),
  table: tableSchema.pick({ id: true, name: true, zone: true, capacity: true }),
  /** The minimum with service and tax: for the party, and for each of them. */
  allInCents: z.int(),
  eachCents: z.int(),
});
export type FoundTable = z.infer<typeof foundTableSchema>;

/** The last index entry that a page read. */
const cursorSchema = z.object({ lowestCents: z.int(), id: idSchema });

const foundPageSchema = z.object({ found: z.array(foundTableSchema), next: cursorSchema.nullable() });
export type FoundPage = z.infer<typeof foundPageSchema>;

export const finderCalls = {
  findTables: {
    access: 'anyone',
    input: wishSchema.extend({ after: cursorSchema.nullish() }),
    output: foundPageSchema,
  },
} satisfies Calls;

export const finderReasons = {} satisfies Reasons;
