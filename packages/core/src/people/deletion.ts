import * as z from 'zod';
import { centsSchema, dateSchema, idSchema, venueIdSchema } from '../contract/fields';

/** What deleting an account would do at this moment. */
export const deletionPreviewSchema = z.object({
  /** The bookings that the person hosts, which would be cancelled. */
  bookings: z.array(
    z.object({
      id: idSchema,
      venueName: z.string(),
      date: dateSchema,
      currency: z.string(),
      refundCents: centsSchema,
      forfeitCents: centsSchema,
    }),
  ),
  /** Unused tickets, which would be lost. */
  tickets: z.array(z.object({ id: idSchema, title: z.string(), date: dateSchema, qty: z.int() })),
  /** Venues that would be left with no admin. While there is one, the account stays. */
  soleAdminOf: z.array(z.object({ id: venueIdSchema, name: z.string() })),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
