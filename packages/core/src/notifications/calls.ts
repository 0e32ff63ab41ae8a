import type { Calls, Reasons } from '../contract/define';

export const notificationsCalls = {} satisfies Calls;

export const notificationsReasons = {} satisfies Reasons;
