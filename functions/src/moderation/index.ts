import type { Feature } from '../kernel/feature';

export const moderation = { calls: {} } satisfies Feature;
