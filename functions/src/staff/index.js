export const staff = { calls: {} };
