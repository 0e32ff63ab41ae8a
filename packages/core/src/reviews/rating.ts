import type { Venue } from '../venues/schema';

type Rating = Pick<Venue, 'ratingAvg' | 'ratingCount' | 'ratingSpread'>;

/** `ratingSpread` counts the reviews of one to five stars. */
export function ratingOf(ratingSpread: number[]): Rating {
  const ratingCount = ratingSpread.reduce((sum, count) => sum + count, 0);
  const stars = ratingSpread.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingAvg: ratingCount === 0 ? 0 : stars / ratingCount, ratingCount, ratingSpread };
}

/** "4.3", or "New" before the first review. */
export function formatRating({ ratingAvg, ratingCount }: Omit<Rating, 'ratingSpread'>): string {
  return ratingCount === 0 ? 'New' : (Math.round(ratingAvg * 10) / 10).toFixed(1);
}
