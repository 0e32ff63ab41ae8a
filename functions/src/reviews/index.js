export const reviews = { calls: {} };
