export const waitlist = { calls: {} };
