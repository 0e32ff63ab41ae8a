export const notifications = { calls: {} };
