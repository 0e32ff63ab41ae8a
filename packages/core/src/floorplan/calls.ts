import type { Calls, Reasons } from '../contract/define';

export const floorplanCalls = {} satisfies Calls;

export const floorplanReasons = {} satisfies Reasons;
