// Privacy is checked as activity is read, so going private takes effect at once and for the past too.
import type { User } from '@banquette/core/people/schema';
import { MAX_FOLLOWED, type VenueBrief } from '@banquette/core/social/calls';
import type { Activity } from '@banquette/core/social/schema';
import type { Query } from 'firebase-admin/firestore';
import { readByIds, users, venues } from '../kernel/collections';
import { activity, follows } from './store';

/** Firestore's limit for an `in` filter. */
const IN_LIMIT = 30;

export async function followedBy(userId: string): Promise<string[]> {
  const query = follows().where('followerId', '==', userId).orderBy('createdAt', 'desc').limit(MAX_FOLLOWED);
  return (await query.select('followeeId').get()).docs.map((doc) => doc.get('followeeId'));
}

/** Newest first within each group of 30 people; `narrow` adds the range. */
export async function activityOf(
  actorIds: string[],
  narrow: (query: Query<Activity>) => Query<Activity>,
): Promise<Activity[]> {
  const groups = Array.from({ length: Math.ceil(actorIds.length / IN_LIMIT) }, (_, index) =>
    actorIds.slice(index * IN_LIMIT, (index + 1) * IN_LIMIT),
  );
  const newestFirst = activity().orderBy('createdAt', 'desc').orderBy('id', 'desc');
  const results = await Promise.all(
    groups.map((group) => narrow(newestFirst.where('actorId', 'in', group)).get()),
  );
  return results.flatMap(({ docs }) => docs.map((doc) => doc.data()));
}

/** Those of the actors whose activity the viewer may see. */
export async function visibleActors(rows: Activity[], viewerId: string): Promise<Map<string, User>> {
  const actors = await readByIds(
    users(),
    rows.map((row) => row.actorId),
  );
  return new Map([...actors].filter(([id, actor]) => actor.privacy === 'public' || id === viewerId));
}

export async function publishedVenues(rows: { venueId: string }[]): Promise<Map<string, VenueBrief>> {
  const found = await readByIds(
    venues(),
    rows.map((row) => row.venueId),
  );
  return new Map(
    [...found.values()]
      .filter((venue) => venue.status === 'published')
      .map(({ id, name, area, photos, ratingAvg, ratingCount }) => [
        id,
        { id, name, area, photos: photos.slice(0, 1), ratingAvg, ratingCount },
      ]),
  );
}
