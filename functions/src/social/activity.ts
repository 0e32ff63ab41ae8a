import { countsInRankings } from '@banquette/core/social/ranking';
import type { Activity } from '@banquette/core/social/schema';
import { reservations, users, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import { derivedId } from '../kernel/ids';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { activity, bookmarks } from './store';

interface Deed {
  userId: string | null;
  venueId: string;
  createdAt: number;
}

/**
 * Makes the activity for a booking, review or bookmark match it as it is now: there while `deed` is, gone
 * otherwise. Repeats and late arrivals therefore change nothing.
 */
export async function mirror(
  work: Work,
  type: Activity['type'],
  subjectId: string,
  deed: Deed | undefined,
): Promise<void> {
  const ref = activity().doc(derivedId(type, subjectId));
  const [before, actor, venue] = deed?.userId
    ? await work.getAll(ref, users().doc(deed.userId), venues().doc(deed.venueId))
    : await work.getAll(ref);

  const stands = deed && actor && venue;
  if (stands && !before) {
    // A client dates its own reviews and bookmarks.
    const createdAt = Math.min(deed.createdAt, work.now);
    work.set(ref, { id: ref.id, actorId: actor.id, type, venueId: venue.id, city: venue.city, createdAt });
  } else if (before && !stands) work.delete(ref);
  else return;

  const city = before?.city ?? venue?.city;
  if (city && countsInRankings({ type })) work.emit({ kind: 'rankingChanged', city });
}

export function mirrorBooking({ reservationId }: { reservationId: string }, context: Context): Promise<void> {
  return transact(context, async (work) => {
    const { hostId, venueId, confirmedAt, status } = await work.need(reservations().doc(reservationId));
    const stands = confirmedAt !== null && status !== 'cancelled';
    await mirror(
      work,
      'booked',
      reservationId,
      stands ? { userId: hostId, venueId, createdAt: confirmedAt } : undefined,
    );
  });
}

export function mirrorBookmark(context: Context, bookmarkId: string): Promise<void> {
  return transact(context, async (work) =>
    mirror(work, 'bookmarked', bookmarkId, await work.get(bookmarks().doc(bookmarkId))),
  );
}
