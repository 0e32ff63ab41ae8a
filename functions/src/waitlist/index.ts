import type { Feature } from '../kernel/feature';

export const waitlist = { calls: {} } satisfies Feature;
