import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../functions/src/kernel/context';
import { derivedId, randomId } from '../../functions/src/kernel/ids';
import { encodePhoto } from '../../functions/src/photos/encode';
import { storePhoto } from '../../functions/src/photos/store';
import { drawPicture, type Picture } from './pictures/draw';

const SOURCES = path.resolve('dev/demo/pictures');
const CACHE = path.resolve('.cache/pictures');

// A change to the drawing code gives every picture a new id, past this cache and the browser's.
const edition = derivedId(readdirSync(SOURCES).map((file) => readFileSync(path.join(SOURCES, file), 'utf8')));

async function drawOnce(id: string, picture: Picture): Promise<Buffer> {
  const file = path.join(CACHE, `${id}.jpg`);
  if (!existsSync(file)) {
    const draft = path.join(CACHE, randomId());
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, await drawPicture(picture));
    await rename(draft, file);
  }
  return readFile(file);
}

/** Draws a scene or a flyer, stores it as an upload would be, and returns its URL. */
export async function demoPhoto({ services }: Context, picture: Picture): Promise<string> {
  const id = derivedId(edition, picture);
  const files = await encodePhoto(await drawOnce(id, picture), 'picture');
  return storePhoto({ id, kind: 'picture', ownerId: null }, files, services.clock.now());
}
