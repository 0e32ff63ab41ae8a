import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { idSchema, nothing } from '../contract/fields';

/** The bell counts no further than this, and the inbox marks this many at a time. */
export const UNREAD_PAGE = 10;

export const notificationsCalls = {
  markNotificationsRead: {
    access: 'signed-in',
    input: z.object({ notificationIds: z.array(idSchema).min(1).max(UNREAD_PAGE) }),
    output: nothing,
  },
} satisfies Calls;

export const notificationsReasons = {} satisfies Reasons;
