import type { Calls, Reasons } from '../contract/define';

export const analyticsCalls = {} satisfies Calls;

export const analyticsReasons = {} satisfies Reasons;
