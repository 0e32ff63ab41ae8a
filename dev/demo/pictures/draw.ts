import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import { seededRandom } from '../random';
import { flyerArt } from './flyer-art';
import { definitions, SIDE } from './light';
import { palettes, type Palette, type PaletteName } from './palettes';
import { scenes, type Layers, type SceneName } from './scenes';

export type Picture = { seed: string; palette: PaletteName } & (
  { scene: SceneName } | { title: string; lineup: readonly string[] }
);

const PIXELS = 1200;
const LIGHT_PIXELS = 300;
const { resolve } = createRequire(`${process.cwd()}/`);
const typefaces = {
  title: { font: 'Inter Heavy', fontfile: resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf') },
  lineup: { font: 'Inter Bold', fontfile: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf') },
};

function svg(palette: Palette, pixels: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${SIDE} ${SIDE}"><defs>${definitions(palette)}</defs>${body}</svg>`,
  );
}

async function render({ light, shapes }: Layers, palette: Palette, words: OverlayOptions[]): Promise<Buffer> {
  // Through a bitmap: given the SVG itself, resize would draw it again at full size.
  const smallLight = await sharp(svg(palette, LIGHT_PIXELS, light))
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(smallLight)
    .resize(PIXELS, PIXELS, { kernel: 'cubic' })
    .composite([{ input: svg(palette, PIXELS, shapes) }, ...words])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Capitals fitted into a centred box, in a font file of our own, whatever the machine has. */
async function setType(
  lines: string[],
  face: keyof typeof typefaces,
  box: { middle: number; width: number; height: number },
): Promise<OverlayOptions> {
  const words = lines.join('\n').toUpperCase().replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const text = `<span foreground="white" line_height="0.78" allow_breaks="false">${words}</span>`;
  const { data, info } = await sharp({
    text: { ...typefaces[face], text, align: 'centre', dpi: 1200, rgba: true },
  })
    .resize(box.width, box.height, { fit: 'inside' })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((PIXELS - info.width) / 2),
    top: Math.round(box.middle - info.height / 2),
  };
}

/** One word a line, or up to three lines of about equal length for a long title. */
function stack(title: string): string[] {
  const words = title.split(' ');
  const perLine = Math.ceil(words.length / 3);
  return words.flatMap((_, index) => (index % perLine ? [] : words.slice(index, index + perLine).join(' ')));
}

/** Draws a scene or a flyer as a JPEG, such as a phone would upload. */
export async function drawPicture(picture: Picture): Promise<Buffer> {
  const palette = palettes[picture.palette];
  const random = seededRandom(picture.seed);
  if ('scene' in picture) return render(scenes[picture.scene](random, palette), palette, []);

  const words = [await setType(stack(picture.title), 'title', { middle: 400, width: 540, height: 300 })];
  const billing = picture.lineup.slice(0, 2).join('  ·  ');
  if (billing) words.push(await setType([billing], 'lineup', { middle: 596, width: 480, height: 26 }));
  return render(flyerArt(random, palette), palette, words);
}
