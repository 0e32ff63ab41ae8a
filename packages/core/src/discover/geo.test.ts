import fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';
import { expect, test } from 'vitest';
import { cellsCovering } from './geo';

const between = (min, max) =>
  fc.integer({ min: min * 997, max: max * 997 }).map((value) => (value + 0.37) / 997);

test('the cells of any view fit one query and hold every point in it, across the date line too', () => {
  const views = fc.record({
    lat: between(-60, 60),
    lng: between(-180, 179),
    latSpan: between(0, 50),
    lngSpan: between(0, 90),
  });
  const property = fc.property(views, between(-1, 1), between(-1, 1), (view, north, east) => {
    const cells = cellsCovering(view);
    const lng = ((view.lng + 0.49 * east * view.lngSpan + 540) % 360) - 180;
    const point = geohashForLocation([view.lat + 0.49 * north * view.latSpan, lng]);
    expect(cells.length).toBeLessThanOrEqual(30);
    expect(cells.some((cell) => point.startsWith(cell))).toBe(true);
  });
  fc.assert(property, { seed: 16, numRuns: 500 });
});
