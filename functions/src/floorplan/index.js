export const floorplan = { calls: {} };
