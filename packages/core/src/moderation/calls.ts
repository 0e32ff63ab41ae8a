import type { Calls, Reasons } from '../contract/define';

export const moderationCalls = {} satisfies Calls;

export const moderationReasons = {} satisfies Reasons;
