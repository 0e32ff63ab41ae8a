import type { Feature } from '../kernel/feature';

export const auth = { calls: {} } satisfies Feature;
