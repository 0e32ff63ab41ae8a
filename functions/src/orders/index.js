export const orders = { calls: {} };
