import type { Feature } from '../kernel/feature';

export const orders = { calls: {} } satisfies Feature;
