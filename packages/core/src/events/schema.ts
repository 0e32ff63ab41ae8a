import { z } from 'zod';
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
  lineup: z.array(requiredText(60, 'Enter a name.')).max(20, 'List at most 20 acts.'),
  flyerUrl: photoUrlSchema.nullable(),
  /** Null sells no tickets; zero gives them away. */
  ticketPriceCents: centsSchema.nullable(),
  ticketCap: z.int().min(1).max(100_000).nullable(),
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
