import type { Random } from '../random';
import { crowd } from './crowd';
import { beam, blurred, glow, haze, repeat, shadeFrom, specks } from './light';
import type { Palette } from './palettes';
import type { Layers } from './scenes';

const motifs: ((index: number) => string)[] = [
  (ring) => `<circle cx="500" cy="370" r="${250 + ring * 34}"/>`,
  (ring) =>
    `<path d="M500 ${50 - ring * 48}L${820 + ring * 48} 370L500 ${690 + ring * 48}L${180 - ring * 48} 370Z"/>`,
  (ring) =>
    `<path d="M${210 - ring * 30} 900V400a${290 + ring * 30} ${290 + ring * 30} 0 0 1 ${580 + ring * 60} 0V900"/>`,
  (ring) =>
    `<rect x="${220 - ring * 26}" y="${130 - ring * 26}" width="${560 + ring * 52}" height="${480 + ring * 52}" transform="rotate(${ring * 5} 500 370)"/>`,
];

/** What a flyer's words stand on: a neon tunnel over a crowd. Its foot stays dark for a card's own text. */
export function flyerArt(random: Random, palette: Palette): Layers {
  const motif = random.pick(motifs);
  const uplights = repeat(7, (index) =>
    beam(80 + index * 140, 800, 180 + random.between(-24, 24), random.between(40, 70), 0.4),
  );
  const tunnel = repeat(10, (ring) => `<g stroke-opacity="${0.85 * 0.76 ** ring}">${motif(ring)}</g>`);
  return {
    light: glow(palette, 500, 700, 800) + haze(random, 0.22) + blurred(6, uplights),
    shapes: `<g fill="none" stroke="${palette.hot}" stroke-width="5">${tunnel}</g>${specks(random, 60, 680, 3)}${crowd(random, palette, 690)}${shadeFrom(680)}`,
  };
}
