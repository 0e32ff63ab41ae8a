export const admin = { calls: {} };
