// Draws the app's icons into apps/mobile/assets: `npx tsx dev/brand/icons.ts`.
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../apps/mobile/lib/design/tokens';
import { ROOT } from '../run/settings';

const SEAMS = [-60, -15, 30, 75, 120, 165]
  .map((degrees) => `<path d="M120 0H290" transform="rotate(${degrees})" stroke="black" stroke-width="12"/>`)
  .join('');

/** A curved banquette round its table, seen from above, which also reads as a "b". */
const MARK = `
  <defs>
    <linearGradient id="seat" gradientUnits="userSpaceOnUse" x1="-250" y1="-400" x2="250" y2="250">
      <stop stop-color="${colors.accentLight}"/><stop offset="1" stop-color="${colors.accent}"/>
    </linearGradient>
    <mask id="seams" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>${SEAMS}
    </mask>
  </defs>
  <g transform="translate(0 76)">
    <path d="M-196 -348V0A196 196 0 1 0 -34 -193" mask="url(#seams)"
      fill="none" stroke="url(#seat)" stroke-width="116" stroke-linecap="round"/>
    <circle r="82" fill="${colors.ink}"/>
  </g>`;

const BACKDROP = `
  <radialGradient id="glow" cy="0.58" r="0.62">
    <stop stop-color="${colors.accent}" stop-opacity="0.3"/><stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/>
  </radialGradient>
  <rect width="1024" height="1024" fill="${colors.page}"/><rect width="1024" height="1024" fill="url(#glow)"/>`;

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'icon.png', size: 1024, scale: 1, opaque: true },
  // Android may crop all but the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, scale: 0.68, opaque: false },
  { file: 'splash-icon.png', size: 1024, scale: 0.8, opaque: false },
  { file: 'favicon.png', size: 96, scale: 1.25, opaque: true },
];

for (const { file, size, scale, opaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${opaque ? BACKDROP : ''}<g transform="translate(512 512) scale(${scale})">${MARK}</g></svg>`;
  const picture = sharp(Buffer.from(svg)).resize(size);
  void (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT, 'apps/mobile/assets', file));
}
