import { DAY } from '../shared/dates';
import type { Activity } from './schema';

export const RANKING_WINDOW_MS = 7 * DAY;
export const RANKING_SIZE = 10;

export interface Score {
  venueId: string;
  /** Bookings and reviews. */
  count: number;
  /** How many different people they came from. */
  people: number;
}

export function countsInRankings({ type }: Pick<Activity, 'type'>): boolean {
  return type !== 'bookmarked';
}

/** Highest count first. */
export function scoreVenues(activity: Pick<Activity, 'actorId' | 'type' | 'venueId'>[]): Score[] {
  const actorsByVenue = new Map<string, string[]>();
  for (const { venueId, actorId } of activity.filter(countsInRankings)) {
    const actors = actorsByVenue.get(venueId) ?? [];
    actors.push(actorId);
    actorsByVenue.set(venueId, actors);
  }
  return [...actorsByVenue]
    .map(([venueId, actors]) => ({ venueId, count: actors.length, people: new Set(actors).size }))
    .sort((a, b) => b.count - a.count);
}

/** The top of the ranking. A tie goes to the better rated venue. */
export function rank<Row extends { count: number; venue: { name: string; ratingAvg: number } }>(
  rows: Row[],
): Row[] {
  return [...rows]
    .sort(
      (a, b) =>
        b.count - a.count ||
        b.venue.ratingAvg - a.venue.ratingAvg ||
        a.venue.name.localeCompare(b.venue.name),
    )
    .slice(0, RANKING_SIZE);
}
