export const social = { calls: {} };
