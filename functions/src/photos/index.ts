import type { Feature } from '../kernel/feature';

export const photos = { calls: {} } satisfies Feature;
