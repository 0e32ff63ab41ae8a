import type { Calls, Reasons } from '../contract/define';

export const ordersCalls = {} satisfies Calls;

export const ordersReasons = {} satisfies Reasons;
