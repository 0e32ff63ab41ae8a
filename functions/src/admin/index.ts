import type { Feature } from '../kernel/feature';

export const admin = { calls: {} } satisfies Feature;
