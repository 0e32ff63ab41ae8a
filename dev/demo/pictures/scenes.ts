import type { Random } from '../random';
import { crowd, figure, silhouettes } from './crowd';
import { beam, blurred, bulb, glow, haze, INK, repeat, shadeFrom, SIDE, specks } from './light';
import type { Palette } from './palettes';

/** Filters are slow, so the light that needs them is drawn small and enlarged, under the shapes. */
export interface Layers {
  light: string;
  shapes: string;
}

type Scene = (random: Random, palette: Palette) => Layers;

const danceFloor: Scene = (random, palette) => {
  const count = random.whole(8, 11);
  const lampX = (index: number): number => ((index + 0.5) * SIDE) / count;
  const beams = repeat(count, (index) =>
    beam(lampX(index), 90, random.between(-30, 30), random.between(36, 80), random.between(0.35, 0.8)),
  );
  return {
    light: glow(palette, random.between(440, 560), 500) + haze(random, 0.36) + blurred(5, beams),
    shapes:
      repeat(count, (index) => bulb(lampX(index), 90, 7)) +
      specks(random, 70, 640, 4) +
      crowd(random, palette, 620) +
      shadeFrom(660),
  };
};

function bottle(random: Random, { deep, mid, lamp }: Palette, x: number, shelf: number): string {
  const half = random.between(10, 15);
  const body = random.between(48, 72);
  const top = body + random.between(28, 42);
  return `<g transform="translate(${x} ${shelf})">
    <path d="M${-half} 0V${-body}Q${-half} ${-body - 12} -4 ${-body - 17}V${-top}H4V${-body - 17}Q${half} ${-body - 12} ${half} ${-body}V0Z" fill="${random.pick([deep, deep, mid, INK])}" opacity=".86"/>
    <rect x="${2 - half}" y="${-body * 0.7}" width="${half * 2 - 4}" height="${body * 0.36}" fill="${lamp}" opacity="${random.between(0.1, 0.45)}"/>
    <rect x="${3 - half}" y="${-body}" width="2" height="${body - 6}" fill="#fff" opacity=".3"/></g>`;
}

const bar: Scene = (random, palette) => {
  const alcove = (left: number): string =>
    `<path d="M${left} 660V230a135 135 0 0 1 270 0V660Z" fill="url(#lit)" fill-opacity=".45" stroke="${palette.lamp}" stroke-opacity=".7" stroke-width="3"/>` +
    repeat(3, (row) => {
      const shelf = 350 + row * 150;
      return `<rect x="${left}" y="${shelf - 130}" width="270" height="130" fill="url(#lit)" opacity=".75"/>
        ${repeat(7, (slot) => bottle(random, palette, left + 27 + slot * 36, shelf))}
        <rect x="${left}" y="${shelf}" width="270" height="9" fill="${INK}" opacity=".85"/>`;
    });
  const drinkers = [110, 290, 720, 900]
    .map((x) => figure(random, x + random.between(-30, 30), random.between(610, 650), 2.1, 0))
    .join('');
  return {
    light: `${glow(palette, 500, 440, 600)}<rect width="${SIDE}" height="${SIDE}" fill="${INK}" opacity=".42"/>${haze(random, 0.16)}`,
    shapes: `${[55, 365, 675].map(alcove).join('')}
      <rect y="690" width="${SIDE}" height="310" fill="${palette.deep}"/>
      <ellipse cx="500" cy="710" rx="620" ry="170" fill="url(#warmth)" opacity=".8"/>
      ${repeat(50, (index) => `<rect x="${index * 20}" y="712" width="7" height="288" fill="${INK}" opacity=".45"/>`)}
      <rect y="688" width="${SIDE}" height="24" fill="${INK}"/><rect y="686" width="${SIDE}" height="3" fill="${palette.lamp}"/>
      ${silhouettes(INK, drinkers)}${shadeFrom(720)}`,
  };
};

function skyline(random: Random, palette: Palette, tallest: number, colour: string, lit: number): string {
  return repeat(15, (index) => {
    const width = random.between(50, 84);
    const left = index * 70 - random.between(10, 34);
    const top = 760 - random.between(tallest * 0.3, tallest);
    const columns = Math.floor((width - 8) / 11);
    const windows = repeat(columns * Math.floor((760 - top) / 17), (cell) =>
      random.chance(lit)
        ? `M${left + 7 + (cell % columns) * 11} ${top + 12 + Math.floor(cell / columns) * 17}h5v7h-5z`
        : '',
    );
    const crown = random.chance(0.3) ? `M${left + width / 2 - 15} ${top + 1}v-25h14v-54h2v54h14v25z` : '';
    return `<path d="M${left} ${top}h${width}V${SIDE}H${left}z${crown}" fill="${colour}"/><path d="${windows}" fill="${palette.lamp}" opacity="${random.between(0.4, 0.85)}"/>`;
  });
}

function festoon(from: number, to: number, sag: number): string {
  const height = (along: number): number => from + (to - from) * along + 4 * sag * along * (1 - along);
  return `<path d="M0 ${from}Q500 ${(from + to) / 2 + 2 * sag} ${SIDE} ${to}" fill="none" stroke="${INK}" stroke-width="2"/>
    ${repeat(12, (index) => bulb(((index + 0.5) * SIDE) / 12, height((index + 0.5) / 12) + 8, 6))}`;
}

const rooftop: Scene = (random, palette) => {
  const guests = [70, 190, 430, 540, 800, 930]
    .map((x) => figure(random, x + random.between(-20, 20), random.between(720, 750), 1.45, 0.12))
    .join('');
  return {
    light: glow(palette, random.between(350, 650), 640, 760) + haze(random, 0.24, '.002 .012'),
    shapes: `${specks(random, 70, 320, 1.8)}
      <g opacity=".5">${skyline(random, palette, 440, palette.deep, 0.14)}</g>
      ${skyline(random, palette, 290, palette.deep, 0.3)}
      <ellipse cx="500" cy="800" rx="760" ry="150" fill="url(#warmth)"/>
      <path d="M0 800H${SIDE}${repeat(11, (index) => `M${index * 100} 800V${SIDE}`)}" stroke="${INK}" stroke-width="6"/>
      ${festoon(50, 170, 90)}${festoon(190, 30, 60)}${silhouettes(INK, guests)}${shadeFrom(740)}`,
  };
};

function facets(random: Random, { hot, mid, deep, lamp }: Palette, radius: number): string {
  const steps = 16;
  const corner = (row: number, column: number): string => {
    const lat = (row / steps - 0.5) * Math.PI;
    const lng = (column / steps - 0.5) * Math.PI;
    return `${radius * Math.cos(lat) * Math.sin(lng)} ${radius * Math.sin(lat)}`;
  };
  const tones = ['#fff', lamp, lamp, hot, mid, mid, deep, deep];
  return repeat(steps * steps, (cell) => {
    const [row, column] = [Math.floor(cell / steps), cell % steps];
    const fromHighlight = Math.hypot(row - 6, column - 6) * 0.75 + random.between(-1.6, 2);
    return `<path d="M${corner(row, column)}L${corner(row, column + 1)}L${corner(row + 1, column + 1)}L${corner(row + 1, column)}Z" fill="${tones[Math.max(0, Math.round(fromHighlight))] ?? deep}" stroke="${deep}" stroke-width="1.4"/>`;
  });
}

const mirrorBall: Scene = (random, palette) => {
  const rays = repeat(26, (index) =>
    beam(500, 330, index * 13.8 + random.between(-5, 5), random.between(12, 38), random.between(0.25, 0.7)),
  );
  return {
    light: glow(palette, 500, 380, 680) + haze(random, 0.28) + blurred(4, rays),
    shapes: `${specks(random, 150, 760, 5)}<path d="M500 0V200" stroke="${INK}" stroke-width="4"/>
      <g transform="translate(500 330)">${facets(random, palette, 140)}</g>
      <circle cx="450" cy="278" r="110" fill="url(#halo)"/>
      <path d="M450 188l5 85 85 5-85 5-5 85-5-85-85-5 85-5z" fill="#fff"/>
      ${crowd(random, palette, 700)}${shadeFrom(740)}`,
  };
};

function booth({ mid, deep, lamp, hot }: Palette, x: number): string {
  const flute = (at: number): string =>
    `<path d="M${at - 7} 668q0 36 6 40v22h-7v3h16v-3h-7v-22q6-4 6-40z" fill="${lamp}" opacity=".75"/>`;
  const channels = repeat(9, (index) => {
    const shape = `x="${index * 46 - 207}" y="${520 + (index - 4) ** 2 * 3.4}" width="46" height="330" rx="23"`;
    return `<rect ${shape} fill="${mid}" stroke="${deep}" stroke-width="3"/><rect ${shape} fill="url(#shade)"/>`;
  });
  return `<g transform="translate(${x} 0)">${channels}
    <rect x="-222" y="790" width="444" height="90" rx="36" fill="${deep}"/>
    <circle cy="660" r="190" fill="url(#warmth)" opacity=".7"/>
    <path d="M-12 740h24v200h-24z" fill="${INK}"/><ellipse cy="738" rx="140" ry="22" fill="${INK}" stroke="${hot}" stroke-width="2"/>
    <path d="M-17 736v-72q0-20 11-36v-34h12v34q11 16 11 36v72z" fill="${INK}"/><path d="M-6 594h12v34h-12zM-13 676h26v32h-26z" fill="${hot}"/>
    ${flute(-84)}${flute(-54)}${flute(56)}${bulb(94, 724, 4)}
    <path d="M0 0V250" stroke="${INK}" stroke-width="3"/>${bulb(0, 304, 17)}<path d="M-62 302a62 58 0 0 1 124 0z" fill="${INK}"/></g>`;
}

const booths: Scene = (random, palette) => {
  const places = [40, 500, 960];
  const pools = places.map((x) => beam(x, 240, 0, 420, 0.6)).join('');
  const arches = (x: number): string =>
    repeat(3, (ring) => {
      const radius = 150 + ring * 28;
      return `<path d="M${x - radius} 700V330a${radius} ${radius} 0 0 1 ${radius * 2} 0V700" fill="none" stroke="${palette.hot}" stroke-width="3" opacity="${0.75 - ring * 0.22}"/>`;
    });
  return {
    light: `${glow(palette, 500, 400, 620)}<rect width="${SIDE}" height="${SIDE}" fill="${INK}" opacity=".4"/>${haze(random, 0.2)}${blurred(14, pools)}`,
    shapes: `${places.map(arches).join('')}${specks(random, 40, 560, 2.6)}${shadeFrom(500)}${places.map((x) => booth(palette, x)).join('')}${shadeFrom(760)}`,
  };
};

export const scenes = { danceFloor, bar, rooftop, mirrorBall, booths } satisfies Record<string, Scene>;

export type SceneName = keyof typeof scenes;
