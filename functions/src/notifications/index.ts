import type { Feature } from '../kernel/feature';
import { bookingNews } from './bookingNews';
import { forgetInbox, markNotificationsRead } from './inbox';
import { sendOut } from './notify';

export const notifications = {
  calls: { markNotificationsRead },
  reactions: { ...bookingNews, notified: sendOut, accountDeleted: ({ userId }) => forgetInbox(userId) },
} satisfies Feature;
