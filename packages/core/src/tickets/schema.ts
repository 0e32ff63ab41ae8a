import { z } from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, venueIdSchema } from '../contract/fields';
import { eventSchema } from '../events/schema';
import { venueCardSchema } from '../venues/schema';

/** `tickets/{id}`: one order of up to ten admissions. */
export const ticketSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  event: eventSchema.pick({ title: true, startsAt: true, endsAt: true, flyerUrl: true }),
  venueId: venueIdSchema,
  venue: venueCardSchema,
  date: dateSchema,
  /** Null once the holder's account is gone. */
  userId: idSchema.nullable(),
  holderName: z.string(),
  qty: z.int(),
  totalCents: centsSchema,
  currency: z.string(),
  /** `released` is a hold that was never paid. `used` means that everyone on it is in. */
  status: z.enum(['held', 'released', 'paid', 'refunded', 'used']),
  code: z.string(),
  paymentId: idSchema.nullable(),
  arrivedCount: z.int(),
  checkedInAt: instantSchema.nullable(),
  checkedInBy: idSchema.nullable(),
  holdExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
