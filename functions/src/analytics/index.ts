import type { Feature } from '../kernel/feature';

export const analytics = { calls: {} } satisfies Feature;
