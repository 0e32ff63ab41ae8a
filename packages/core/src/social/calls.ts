import * as z from 'zod';
import type { Calls } from '../contract/define';
import { idSchema, nothing } from '../contract/fields';
import { userSchema } from '../people/schema';
import { findCity } from '../shared/cities';
import { venueSchema } from '../venues/schema';
import { activitySchema } from './schema';

/** The feed and the rankings draw on this many of the people followed most recently. */
export const MAX_FOLLOWED = 1000;

const venueBriefSchema = venueSchema.pick({
  id: true,
  name: true,
  area: true,
  photos: true,
  ratingAvg: true,
  ratingCount: true,
});
export type VenueBrief = z.infer<typeof venueBriefSchema>;

const feedCursorSchema = activitySchema.pick({ createdAt: true, id: true });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

const feedItemSchema = activitySchema.pick({ id: true, type: true, createdAt: true }).extend({
  actor: userSchema.pick({ id: true, displayName: true, photoUrl: true }),
  venue: venueBriefSchema,
});
export type FeedItem = z.infer<typeof feedItemSchema>;

const rankingRowSchema = z.object({ venue: venueBriefSchema, count: z.int(), people: z.int() });
export type RankingRow = z.infer<typeof rankingRowSchema>;

export const socialCalls = {
  /** What the people whom the caller follows have done, or one of them alone. */
  getFeed: {
    access: 'signed-in',
    input: z.object({ actorId: idSchema.optional(), after: feedCursorSchema.optional() }),
    output: z.object({ items: z.array(feedItemSchema), next: feedCursorSchema.nullable() }),
  },
  /** Among the people whom the caller follows; in `city` for someone who follows nobody. */
  getRanking: {
    access: 'anyone',
    input: z.object({ city: z.string().refine(findCity, 'Choose a city from the list.') }),
    output: z.object({ among: z.enum(['friends', 'city']), rows: z.array(rankingRowSchema) }),
  },
  setBlocked: {
    access: 'signed-in',
    input: z.object({ userId: idSchema, blocked: z.boolean() }),
    output: nothing,
  },
} satisfies Calls;
