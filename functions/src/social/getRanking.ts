import type { RankingRow } from '@banquette/core/social/calls';
import {
  rank,
  RANKING_SIZE,
  RANKING_WINDOW_MS,
  scoreVenues,
  type Score,
} from '@banquette/core/social/ranking';
import type { Handler } from '../kernel/feature';
import { cityScores } from './cityRanking';
import { activityOf, followedBy, publishedVenues, visibleActors } from './reading';

async function friendScores(viewerId: string, followed: string[], now: number): Promise<Score[]> {
  const week = await activityOf(followed, (query) => query.where('createdAt', '>', now - RANKING_WINDOW_MS));
  const actors = await visibleActors(week, viewerId);
  return scoreVenues(week.filter((row) => actors.has(row.actorId)));
}

/** Reads only the venues that can reach the top: those down to the tie for its last place. */
async function rowsOf(scores: Score[]): Promise<RankingRow[]> {
  const rows: RankingRow[] = [];
  for (let rest = scores; rest.length > 0 && rows.length < RANKING_SIZE;) {
    const lowest = rest[RANKING_SIZE - rows.length - 1]?.count ?? 0;
    const next = rest.filter((score) => score.count >= lowest);
    const venues = await publishedVenues(next);
    for (const { venueId, count, people } of next) {
      const venue = venues.get(venueId);
      if (venue) rows.push({ venue, count, people });
    }
    rest = rest.slice(next.length);
  }
  return rank(rows);
}

export const getRanking: Handler<'getRanking'> = async ({ city }, call) => {
  const followed = call.userId ? await followedBy(call.userId) : [];
  return call.userId && followed.length > 0
    ? { among: 'friends', rows: await rowsOf(await friendScores(call.userId, followed, call.now)) }
    : { among: 'city', rows: await rowsOf(await cityScores(call, city)) };
};
