export const auth = { calls: {} };
