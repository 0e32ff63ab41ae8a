import type { Feature } from '../kernel/feature';

export const people = { calls: {} } satisfies Feature;
