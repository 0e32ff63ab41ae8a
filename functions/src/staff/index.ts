import type { Feature } from '../kernel/feature';

export const staff = { calls: {} } satisfies Feature;
