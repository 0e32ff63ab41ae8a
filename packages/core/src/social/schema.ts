import * as z from 'zod';
import { idSchema, instantSchema, venueIdSchema } from '../contract/fields';

/** The id of a follow, a bookmark or a block. The rules read its owner from it. */
export function pairId(ownerId: string, otherId: string): string {
  return `${ownerId}_${otherId}`;
}

/** `follows/{followerId}_{followeeId}` */
export interface Follow {
  followerId: string;
  followeeId: string;
  createdAt: number;
}

/** `bookmarks/{userId}_{venueId}` */
export interface Bookmark {
  userId: string;
  venueId: string;
  createdAt: number;
}

/** `blocks/{blockerId}_{blockedId}` */
export interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

/** `activity/{id}`. A booking's night, time and table are left out, so it never says where someone will be. */
export const activitySchema = z.object({
  id: idSchema,
  actorId: idSchema,
  type: z.enum(['booked', 'reviewed', 'bookmarked']),
  venueId: venueIdSchema,
  city: z.string(),
  createdAt: instantSchema,
});
export type Activity = z.infer<typeof activitySchema>;
