import {
  MAX_STORED_BYTES,
  MAX_UPLOAD_PIXELS,
  PHOTO_EDGES,
  type PhotoKind,
  type PhotoSize,
} from '@banquette/core/photos/photo';
import { refuse } from '../kernel/refuse';

export type PhotoFiles = Record<PhotoSize, Buffer>;

// JPEG, PNG and WebP. Checked here so that no other decoder, SVG's least of all, ever sees an upload.
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const QUALITY = 80;
const SHRINK_STEP = 0.7;

const unreadable = (): never => refuse('not-an-image');

/** Makes both sizes: upright, as WebP, and with none of the original's metadata. */
export async function encodePhoto(original: Buffer, kind: PhotoKind): Promise<PhotoFiles> {
  if (!SIGNATURE.test(original.toString('hex', 0, 12))) unreadable();
  // On demand, since every function shares one bundle and only this one needs the native library.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_UPLOAD_PIXELS) refuse('photo-too-large');

  const fit = kind === 'portrait' ? 'cover' : 'inside';
  const edges = PHOTO_EDGES[kind];
  const edge = Math.min(edges.full, kind === 'portrait' ? Math.min(width, height) : Math.max(width, height));
  const { data, info } = await sharp(original, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);

  const webp = async (side: number): Promise<Buffer> => {
    const file = await sharp(data, {
      raw: { width: info.width, height: info.height, channels: info.channels },
    })
      .resize(side, side, { fit, withoutEnlargement: true })
      .webp({ quality: QUALITY, effort: 2 })
      .toBuffer();
    // Only heavy grain comes near the limit.
    return file.length < MAX_STORED_BYTES ? file : webp(Math.round(side * SHRINK_STEP));
  };
  const [full, thumb] = await Promise.all([webp(edge), webp(edges.thumb)]);
  return { full, thumb };
}
