export const photos = { calls: {} };
