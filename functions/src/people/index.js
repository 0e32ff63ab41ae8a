export const people = { calls: {} };
