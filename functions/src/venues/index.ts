import type { Feature } from '../kernel/feature';

export const venues = { calls: {} } satisfies Feature;
