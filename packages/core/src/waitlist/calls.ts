import type { Calls, Reasons } from '../contract/define';

export const waitlistCalls = {} satisfies Calls;

export const waitlistReasons = {} satisfies Reasons;
