import type { Calls, Reasons } from '../contract/define';

export const socialCalls = {} satisfies Calls;

export const socialReasons = {} satisfies Reasons;
