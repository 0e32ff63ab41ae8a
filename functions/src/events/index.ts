import type { Feature } from '../kernel/feature';

export const events = { calls: {} } satisfies Feature;
