export const tickets = { calls: {} };
