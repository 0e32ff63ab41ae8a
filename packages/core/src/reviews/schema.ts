import * as z from 'zod';
import { text } from '../contract/fields';

export const MAX_REVIEW_LENGTH = 1000;

/** The part of a review that its author chooses. firestore.rules holds it to the same limits. */
export const opinionSchema = z.object({
  stars: z.int().min(1, 'Choose one to five stars.').max(5, 'Choose one to five stars.'),
  text: text(MAX_REVIEW_LENGTH),
});
export type Opinion = z.infer<typeof opinionSchema>;

/** `reviews/{reservationId}` */
export interface Review extends Opinion {
  id: string;
  venueId: string;
  reservationId: string;
  /** Null once the author's account is gone. */
  userId: string | null;
  /** Added by the server, since visitors cannot read profiles. */
  authorName?: string | null;
  createdAt: number;
}

export function canReview(
  { status, hostId }: { status: string; hostId: string | null },
  userId: string | null,
): boolean {
  return status === 'completed' && hostId !== null && hostId === userId;
}
