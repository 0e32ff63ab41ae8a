import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a one-frame film of a picture, and gives the flags that make it Chromium's camera. */
export async function cameraShowing(picture: Buffer, file: string) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, brightness, noColour]));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}
