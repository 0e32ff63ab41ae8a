import { ratingOf } from '@banquette/core/reviews/rating';
import { DAY } from '@banquette/core/shared/dates';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { SweepStep } from '../kernel/feature';
import { due, forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { reviews } from './store';

/** When the sweep next recounts a venue. Every recount rewrites it, so a stale one cannot land last. */
const ratingChecks = (): CollectionReference<{ dueAt: number }> => collection('ratingChecks');

export function recountRating(context: Context, venueId: string): Promise<void> {
  return transact(context, async (work) => {
    const [venue] = await work.peek(venues().doc(venueId), ratingChecks().doc(venueId));
    const ofVenue = reviews().where('venueId', '==', venueId);
    const counts = await Promise.all(
      [1, 2, 3, 4, 5].map((stars) => ofVenue.where('stars', '==', stars).count().get()),
    );
    const spread = counts.map((result) => result.data().count);
    if (venue && spread.join() !== venue.ratingSpread.join())
      work.update(venues().doc(venueId), ratingOf(spread));
    work.set(ratingChecks().doc(venueId), { dueAt: work.now + DAY });
  });
}

export const sweepRatings: SweepStep = (context, now) =>
  forEachDoc(due(ratingChecks(), now), (doc) => recountRating(context, doc.id));
