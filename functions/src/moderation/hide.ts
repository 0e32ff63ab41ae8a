import type { Report } from '@banquette/core/moderation/schema';
import { users, venues } from '../kernel/collections';
import type { Work } from '../kernel/work';
import { hiddenReviews, reviews } from '../reviews/store';
import { changeVenueStatus } from '../venues/status';

/** Takes what a report is about out of sight. */
export async function hide(work: Work, { kind, targetId }: Report, actorId: string): Promise<void> {
  if (kind === 'review') {
    work.delete(reviews().doc(targetId));
    work.set(hiddenReviews().doc(targetId), { hiddenAt: work.now });
  } else if (kind === 'venue') {
    const venue = await work.need(venues().doc(targetId));
    // The venue's team reads the reason, so it is not the reporter's own words.
    const change = { actorId, what: 'Suspended the venue', reason: 'A report about this venue was upheld.' };
    if (venue.status === 'published') changeVenueStatus(work, venue, { ...change, status: 'suspended' });
  } else if (await work.get(users().doc(targetId))) {
    work.update(users().doc(targetId), { displayName: 'Banquette guest', photoUrl: null });
    for (const { id } of await work.list(reviews().where('userId', '==', targetId))) {
      work.update(reviews().doc(id), { authorName: null });
    }
  }
}
