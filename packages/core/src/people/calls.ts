import type { Calls, Reasons } from '../contract/define';

export const peopleCalls = {} satisfies Calls;

export const peopleReasons = {} satisfies Reasons;
