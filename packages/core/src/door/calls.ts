import type { Calls, Reasons } from '../contract/define';

export const doorCalls = {} satisfies Calls;

export const doorReasons = {} satisfies Reasons;
