import { z } from 'zod';
import { idSchema, instantSchema, venueIdSchema } from '../contract/fields';

/** `reviews/{reservationId}` */
export const reviewSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  reservationId: idSchema,
  /** Null once the author's account is gone. */
  userId: idSchema.nullable(),
  stars: z.int().min(1).max(5),
  text: z.string().max(1000),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
