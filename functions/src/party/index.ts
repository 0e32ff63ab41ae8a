import type { Feature } from '../kernel/feature';

export const party = { calls: {} } satisfies Feature;
