import type { Feature } from '../kernel/feature';

export const social = { calls: {} } satisfies Feature;
