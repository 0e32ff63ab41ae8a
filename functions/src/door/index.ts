import type { Feature } from '../kernel/feature';

export const door = { calls: {} } satisfies Feature;
