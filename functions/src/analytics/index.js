export const analytics = { calls: {} };
