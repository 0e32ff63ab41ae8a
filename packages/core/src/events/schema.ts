import * as z from 'zod';
import {
  centsSchema,
  dateSchema,
  idSchema,
  instantSchema,
  photoUrlSchema,
  requiredText,
  text,
  venueIdSchema,
} from '../contract/fields';
import { venueCardSchema } from '../venues/schema';

/** `events/{id}` */
export const eventSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  title: requiredText(80, 'Give the event a title.'),
  description: text(2000),
  startsAt: instantSchema,
  endsAt: instantSchema,
  /** The night that it belongs to. */
  date: dateSchema,
  lineup: z
    .array(text(60))
    .overwrite((acts) => acts.filter(Boolean))
    .max(20, 'List at most 20 acts.'),
  flyerUrl: photoUrlSchema.nullable(),
  /** Null sells no tickets; zero gives them away. */
  ticketPriceCents: centsSchema.nullable(),
  /** Null sets no limit. */
  ticketCap: z
    .int('Give the cap as a whole number.')
    .min(1, 'The cap is at least 1.')
    .max(100_000, 'The cap is at most 100,000.')
    .nullable(),
  /** Every ticket is paid for. Lists read this; the stock has the live figure. */
  soldOut: z.boolean(),
  /** True for at most one event of a venue. */
  featured: z.boolean(),

  // Copied from the venue: a query can neither filter on another document nor prove a rule about it.
  published: z.boolean(),
  venue: venueCardSchema,
  area: z.string(),
  genres: z.array(z.string()),
  currency: z.string(),
  searchTokens: z.array(z.string()),
  createdAt: instantSchema,
});
export type VenueEvent = z.infer<typeof eventSchema>;
