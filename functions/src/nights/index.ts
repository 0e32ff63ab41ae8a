import type { Feature } from '../kernel/feature';

export const nights = { calls: {} } satisfies Feature;
