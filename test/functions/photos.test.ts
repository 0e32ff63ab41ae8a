import { DAY } from '@banquette/core/shared/dates';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { functionsUrl } from '../../dev/run/settings';
import { aPerson, aVenue, refusalOf, setClock, START, sweep } from '../support';
import { blank, grainy } from '../support/photos';

const upload = (person, file: Buffer) => person.call('uploadPhoto', { base64: file.toString('base64') });
const served = (photoUrl) => fetch(`${functionsUrl}/${photoUrl}`);
const bytesOf = async (photoUrl) => Buffer.from(await (await served(photoUrl)).arrayBuffer());

test('a sideways phone photo comes out upright, with no GPS data, and never changes', async () => {
  const redLeft = { input: await blank(400, 400, 'red').png().toBuffer(), left: 0, top: 0 };
  const sideways = await blank(800, 400, 'blue')
    .composite([redLeft])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const { photoUrl } = await upload(await aPerson(), sideways);
  const stored = sharp(await bytesOf(photoUrl));
  const { format, width, height, exif, xmp } = await stored.metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: 'webp', width: 400, height: 800 });
  const [red, , blue] = await stored.extract({ left: 200, top: 100, width: 1, height: 1 }).raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
  expect((await served(photoUrl)).headers.get('cache-control')).toContain('immutable');
});

test('heavy grain is stored under 700 kB, with a thumbnail', async () => {
  const { photoUrl } = await upload(await aPerson(), await grainy(1600, 1600).jpeg().toBuffer());
  expect((await bytesOf(photoUrl)).length).toBeLessThan(700_000);
  expect((await sharp(await bytesOf(`${photoUrl}?size=thumb`)).metadata()).width).toBe(720);
});

test('what is no photo, or is over the limit, is refused by name', async () => {
  const person = await aPerson();
  const cutShort = (await grainy(400, 400).jpeg().toBuffer()).subarray(0, 2000);
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [Buffer.from('%PDF-1.7'), Buffer.alloc(0), drawing, cutShort]) {
    expect(await refusalOf(upload(person, file))).toBe('not-an-image');
  }
  for (const file of [Buffer.alloc(4_000_001), await blank(5100, 5000).jpeg().toBuffer()]) {
    expect(await refusalOf(upload(person, file))).toBe('photo-too-large');
  }
});

test('after a day the sweep removes a photo that nothing shows', async () => {
  const { id: venueId, admin } = await aVenue();
  const file = await blank(50, 50).png().toBuffer();
  const [shown, unused] = [await upload(admin, file), await upload(admin, file)];
  await admin.call('updateVenue', { venueId, photos: [shown.photoUrl] });
  await setClock(START + 2 * DAY);
  await sweep();
  expect([(await served(shown.photoUrl)).status, (await served(unused.photoUrl)).status]).toEqual([200, 404]);
});
