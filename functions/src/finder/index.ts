import type { Feature } from '../kernel/feature';

export const finder = { calls: {} } satisfies Feature;
