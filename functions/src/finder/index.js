export const finder = { calls: {} };
