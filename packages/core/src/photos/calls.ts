import type { Calls, Reasons } from '../contract/define';

export const photosCalls = {} satisfies Calls;

export const photosReasons = {} satisfies Reasons;
