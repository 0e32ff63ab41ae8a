export const nights = { calls: {} };
