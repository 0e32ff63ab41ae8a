export const party = { calls: {} };
