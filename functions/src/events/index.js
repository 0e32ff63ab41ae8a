export const events = { calls: {} };
