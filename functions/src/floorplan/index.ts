import type { Feature } from '../kernel/feature';
import { saveFloorplan } from './saveFloorplan';

export const floorplan = { calls: { saveFloorplan } } satisfies Feature;
