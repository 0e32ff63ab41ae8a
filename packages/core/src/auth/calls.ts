import type { Calls, Reasons } from '../contract/define';

export const authCalls = {} satisfies Calls;

export const authReasons = {} satisfies Reasons;
