export const door = { calls: {} };
