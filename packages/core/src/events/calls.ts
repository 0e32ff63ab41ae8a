import type { Calls, Reasons } from '../contract/define';

export const eventsCalls = {} satisfies Calls;

export const eventsReasons = {} satisfies Reasons;
