import * as z from 'zod';
import { reservationSchema } from '../booking/schema';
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

export function passId(reservationId: string, userId: string): string {
  return `${reservationId}_${userId}`;
}

/** `invites/{reservationId}`, which no client reads. */
export interface Invite {
  /** The link that works now. Null after the host has turned it off. */
  token: string | null;
  /** The latest links, working or not, so that an old one can say that it was turned off. */
  tokens: string[];
  /** People whom the host removed. No link lets them back in. */
  removedIds: string[];
}

/** All that the holder of a link learns of a booking. It carries no code. */
export const invitePreviewSchema = reservationSchema
  .pick({
    id: true,
    venueId: true,
    venue: true,
    date: true,
    arriveAt: true,
    tableName: true,
    zone: true,
    hostName: true,
    partySize: true,
    currency: true,
    minSpendCents: true,
    servicePercent: true,
    taxPercent: true,
  })
  .extend({
    goingCount: z.int(),
    /** What the host asks each friend to chip in. */
    shareCents: centsSchema.nullable(),
  });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
