export const venues = { calls: {} };
