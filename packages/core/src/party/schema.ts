import { z } from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, venueIdSchema } from '../contract/fields';

/** `reservations/{reservationId}/guests/{userId}`: what the party and the venue's team see of a friend. */
export const guestSchema = z.object({
  reservationId: idSchema,
  userId: idSchema,
  name: z.string(),
  rsvp: z.enum(['invited', 'joined', 'declined']),
  /** The share of the deposit that they paid. */
  paidCents: centsSchema,
  arrivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Guest = z.infer<typeof guestSchema>;

/** `passes/{reservationId}_{userId}`: a joined friend's own door code, which the rest of the party cannot read. */
export const passSchema = z.object({
  id: idSchema,
  reservationId: idSchema,
  venueId: venueIdSchema,
  date: dateSchema,
  userId: idSchema,
  code: z.string(),
});
export type Pass = z.infer<typeof passSchema>;
