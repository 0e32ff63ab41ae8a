import type { Calls, Reasons } from '../contract/define';

export const ticketsCalls = {} satisfies Calls;

export const ticketsReasons = {} satisfies Reasons;
