import { users } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { deleteAll, forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { mirror } from '../social/activity';
import { recountRating } from './rating';
import { reviews } from './store';

/** Brings all that follows from a review in line with it as it is now, or with its absence. */
export async function followReview(context: Context, reviewId: string, venueId: string): Promise<void> {
  await recountRating(context, venueId);
  await transact(context, async (work) => {
    const ref = reviews().doc(reviewId);
    const review = await work.get(ref);
    await mirror(work, 'reviewed', reviewId, review);
    if (!review?.userId || review.authorName !== undefined) return;
    const author = await work.get(users().doc(review.userId));
    // A date in the future would pin the review to the top of the list.
    work.update(ref, {
      authorName: author?.displayName ?? null,
      createdAt: Math.min(review.createdAt, work.now),
    });
  });
}

export function forgetAuthor({ userId, removeReviews }: Facts['accountDeleted']): Promise<void> {
  const theirs = reviews().where('userId', '==', userId);
  if (removeReviews) return deleteAll(theirs);
  return forEachDoc(theirs, (doc) => doc.ref.update({ userId: null, authorName: null }));
}
