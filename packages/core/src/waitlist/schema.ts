import * as z from 'zod';
import { partySizeSchema } from '../booking/calls';
import {
  centsSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
  venueIdSchema,
} from '../contract/fields';
import { venueCardSchema } from '../venues/schema';

export const MAX_IN_LINE = 200;
export const MAX_LINES_PER_GUEST = 10;

export const wishSchema = z.object({
  partySize: partySizeSchema,
  /** The highest minimum spend that the guest would take. */
  ceilingCents: centsSchema,
});
export type Wish = z.infer<typeof wishSchema>;

/** `waitlist/{venueId}_{date}_{userId}`, for as long as the guest is waiting. */
export const waitlistEntrySchema = wishSchema.extend({
  id: idSchema,
  venueId: venueIdSchema,
  venue: venueCardSchema,
  currency: z.string(),
  date: dateSchema,
  userId: idSchema,
  guestName: z.string(),
  arriveTime: timeSchema.nullable(),
  /** Shared with the guest's place in the line. */
  claim: z.string(),
  createdAt: instantSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

/**
 * `lines/{venueId}_{date}`: who wants what, in order, with nothing about a person. It is one document
 * so that a hold can check it in a single read, and so that guests can watch their place.
 */
export const lineSchema = z.object({
  venueId: venueIdSchema,
  date: dateSchema,
  places: z.array(wishSchema.extend({ claim: z.string() })),
  /** When the sweep next looks at it. */
  dueAt: instantSchema,
});
export type Line = z.infer<typeof lineSchema>;
