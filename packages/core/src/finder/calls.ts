import type { Calls, Reasons } from '../contract/define';

export const finderCalls = {} satisfies Calls;

export const finderReasons = {} satisfies Reasons;
