import type { Calls, Reasons } from '../contract/define';

export const menuCalls = {} satisfies Calls;

export const menuReasons = {} satisfies Reasons;
