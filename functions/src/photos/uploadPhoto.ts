import { MAX_UPLOAD_BYTES, photoUrlOf, UPLOAD_RATE } from '@banquette/core/photos/photo';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { encodePhoto } from './encode';
import { photoRecords, storePhoto } from './store';

let lastInLine: Promise<unknown> = Promise.resolve();

/** The largest image can take 200 MB to decode, so an instance decodes one at a time. */
function inTurn<T>(job: () => Promise<T>): Promise<T> {
  const result = lastInLine.then(job);
  lastInLine = result.catch(() => undefined);
  return result;
}

export const uploadPhoto: Handler<'uploadPhoto'> = async ({ base64, kind, requestId }, call) => {
  if (Buffer.byteLength(base64, 'base64') > MAX_UPLOAD_BYTES) refuse('photo-too-large');

  const id = requestedId(call.userId, requestId);
  const isRepeat = await transact(call, async (work) => {
    const [stored] = await work.peek(photoRecords().doc(id));
    if (!stored) await limitRate(work, 'uploadPhoto', call.userId, UPLOAD_RATE);
    return stored !== undefined;
  });
  if (isRepeat) return { photoUrl: photoUrlOf(id) };

  const files = await inTurn(() => encodePhoto(Buffer.from(base64, 'base64'), kind));
  return { photoUrl: await storePhoto({ id, kind, ownerId: call.userId }, files, call.now) };
};
