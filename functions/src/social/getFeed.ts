import type { FeedItem } from '@banquette/core/social/calls';
import { pairId } from '@banquette/core/social/schema';
import type { Handler } from '../kernel/feature';
import { activityOf, followedBy, publishedVenues, visibleActors } from './reading';
import { follows } from './store';

const PAGE_SIZE = 20;
/** Bounds the work for one page when nearly all activity turns out to be hidden. */
const MAX_ROUNDS = 50;

async function actorsFor(viewerId: string, actorId: string | undefined): Promise<string[]> {
  if (!actorId) return followedBy(viewerId);
  return actorId === viewerId || (await follows().doc(pairId(viewerId, actorId)).get()).exists
    ? [actorId]
    : [];
}

export const getFeed: Handler<'getFeed'> = async (input, call) => {
  let actorIds = await actorsFor(call.userId, input.actorId);
  let after = input.after;
  const items: FeedItem[] = [];

  // One item past the page shows that there is more. The cursor is never a hidden row, whose time would leak.
  for (let round = 0; round < MAX_ROUNDS && items.length <= PAGE_SIZE; round++) {
    const found = await activityOf(actorIds, (query) =>
      (after ? query.startAfter(after.createdAt, after.id) : query).limit(PAGE_SIZE + 1),
    );
    const rows = found
      .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1))
      .slice(0, PAGE_SIZE + 1);
    const [actors, venues] = await Promise.all([visibleActors(rows, call.userId), publishedVenues(rows)]);

    for (const { id, type, createdAt, actorId, venueId } of rows) {
      const [actor, venue] = [actors.get(actorId), venues.get(venueId)];
      if (!actor) actorIds = actorIds.filter((other) => other !== actorId);
      else if (venue) {
        const { displayName, photoUrl } = actor;
        items.push({ id, type, createdAt, venue, actor: { id: actorId, displayName, photoUrl } });
      }
    }
    if (rows.length <= PAGE_SIZE) break;
    after = rows.at(-1);
  }

  const last = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
  return { items: items.slice(0, PAGE_SIZE), next: last ? { createdAt: last.createdAt, id: last.id } : null };
};
