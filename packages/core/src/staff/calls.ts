import type { Calls, Reasons } from '../contract/define';

export const staffCalls = {} satisfies Calls;

export const staffReasons = {} satisfies Reasons;
