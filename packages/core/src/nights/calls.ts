import type { Calls, Reasons } from '../contract/define';

export const nightsCalls = {} satisfies Calls;

export const nightsReasons = {} satisfies Reasons;
