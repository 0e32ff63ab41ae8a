import { colors } from '../design/tokens';

/** How every map is drawn, whichever library draws it. */
export const mapColors = {
  land: colors.raised,
  park: '#18211B',
  water: '#0C1117',
  road: '#2C2C2C',
  highway: '#3A3A3A',
  label: colors.faint,
  halo: 'rgba(244, 74, 34, 0.25)',
} as const;

/** Degrees across a map that shows a few streets, and one that shows the middle of a city. */
export const STREET_SPAN = 0.008;
export const CITY_SPAN = 0.09;

export function clusterLabel(count: number): string {
  return `${count} venues. Zoom in`;
}
