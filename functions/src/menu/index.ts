import type { Feature } from '../kernel/feature';

export const menu = { calls: {} } satisfies Feature;
