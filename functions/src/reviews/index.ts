import type { Feature } from '../kernel/feature';

export const reviews = { calls: {} } satisfies Feature;
