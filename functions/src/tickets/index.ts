import type { Feature } from '../kernel/feature';

export const tickets = { calls: {} } satisfies Feature;
