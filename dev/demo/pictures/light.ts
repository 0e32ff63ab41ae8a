import type { Random } from '../random';
import type { Palette } from './palettes';

/** Every scene is drawn on a square of this many units. */
export const SIDE = 1000;
export const INK = '#060409';

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** The gradients that scenes refer to by id. */
export function definitions({ hot, mid, lamp }: Palette): string {
  const halo = (id: string, colour: string): string =>
    `<radialGradient id="${id}"><stop stop-color="${colour}"/><stop offset=".3" stop-color="${colour}" stop-opacity=".4"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>`;
  return `${halo('halo', lamp)}${halo('warmth', hot)}
    <linearGradient id="beam" x2="0" y2="1"><stop stop-color="${lamp}" stop-opacity=".85"/><stop offset="1" stop-color="${lamp}" stop-opacity="0"/></linearGradient>
    <linearGradient id="lit" x2="0" y2="1"><stop stop-color="${mid}" stop-opacity=".1"/><stop offset=".7" stop-color="${hot}" stop-opacity=".8"/><stop offset="1" stop-color="${lamp}"/></linearGradient>
    <linearGradient id="shade" x2="0" y2="1"><stop stop-color="${INK}" stop-opacity="0"/><stop offset="1" stop-color="${INK}"/></linearGradient>`;
}

export function glow({ hot, mid, deep }: Palette, x: number, y: number, radius = 720): string {
  return `<radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="${radius}">
      <stop stop-color="${hot}"/><stop offset=".42" stop-color="${mid}"/><stop offset="1" stop-color="${deep}"/>
    </radialGradient><rect width="${SIDE}" height="${SIDE}" fill="url(#glow)"/>`;
}

export function haze(random: Random, strength: number, frequency = '.004 .006'): string {
  return `<filter id="haze" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="${random.whole(1, 999)}"/>
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1.7 0 0 0 -.68"/>
    </filter><rect width="${SIDE}" height="${SIDE}" filter="url(#haze)" opacity="${strength}"/>`;
}

export function blurred(deviation: number, shapes: string): string {
  return `<filter id="blur${deviation}" filterUnits="userSpaceOnUse" x="0" y="0" width="${SIDE}" height="${SIDE}"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#blur${deviation})">${shapes}</g>`;
}

/** A cone of light from a point, `angle` degrees off straight down. */
export function beam(x: number, y: number, angle: number, spread: number, opacity: number): string {
  return `<path d="M-3 0H3L${spread} 860H${-spread}Z" fill="url(#beam)" opacity="${opacity}" transform="translate(${x} ${y}) rotate(${angle})"/>`;
}

export function bulb(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius * 4.5}" fill="url(#halo)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="#fff"/>`;
}

/** Dust in the light, or stars. */
export function specks(random: Random, count: number, depth: number, largest: number): string {
  return repeat(
    count,
    () =>
      `<circle cx="${random.between(0, SIDE)}" cy="${random.between(0, depth)}" r="${random.between(0.8, largest)}" fill="#fff" opacity="${random.between(0.15, 0.7)}"/>`,
  );
}

export function shadeFrom(y: number, opacity = 1): string {
  return `<rect y="${y}" width="${SIDE}" height="${SIDE - y}" fill="url(#shade)" opacity="${opacity}"/>`;
}
