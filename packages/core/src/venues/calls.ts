import type { Calls, Reasons } from '../contract/define';

export const venuesCalls = {} satisfies Calls;

export const venuesReasons = {} satisfies Reasons;
