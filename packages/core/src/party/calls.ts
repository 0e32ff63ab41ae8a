import type { Calls, Reasons } from '../contract/define';

export const partyCalls = {} satisfies Calls;

export const partyReasons = {} satisfies Reasons;
