export const menu = { calls: {} };
