import * as z from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, venueIdSchema } from '../contract/fields';
import { eventSchema } from '../events/schema';
import { venueCardSchema } from '../venues/schema';

export const MAX_TICKETS_AN_ORDER = 10;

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
  /** Why it was refunded: the venue called the event off, or the holder gave it back. */
  refundCause: z.enum(['called-off', 'returned']).nullable(),
  /** A transfer link for it is out. */
  offered: z.boolean(),
  /** It has changed hands, so a refund goes to whoever paid, not to the holder. */
  transferred: z.boolean(),
  /** Null unless it is held. The sweep finds its work by this. */
  holdExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

/** `venues/{venueId}/ticketStock/{eventId}`: the lock on an event's tickets. It holds nothing about a person. */
export const stockSchema = z.object({
  id: idSchema,
  cap: z.int().nullable(),
  sold: z.int(),
  holds: z.array(z.object({ ticketId: idSchema, qty: z.int(), expiresAt: instantSchema })),
});
export type Stock = z.infer<typeof stockSchema>;

/** `ticketTransfers/{token}`, which no client reads. */
export interface Transfer {
  token: string;
  ticketId: string;
  status: 'open' | 'claimed' | 'withdrawn';
}

/** All that the holder of a transfer link learns of a ticket. It carries no code. */
export const ticketPreviewSchema = ticketSchema.pick({
  id: true,
  event: true,
  venue: true,
  date: true,
  holderName: true,
  qty: true,
});
export type TicketPreview = z.infer<typeof ticketPreviewSchema>;
