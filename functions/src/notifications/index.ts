import type { Feature } from '../kernel/feature';

export const notifications = { calls: {} } satisfies Feature;
