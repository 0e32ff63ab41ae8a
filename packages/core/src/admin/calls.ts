import type { Calls, Reasons } from '../contract/define';

export const adminCalls = {} satisfies Calls;

export const adminReasons = {} satisfies Reasons;
