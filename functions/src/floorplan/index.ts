import type { Feature } from '../kernel/feature';

export const floorplan = { calls: {} } satisfies Feature;
