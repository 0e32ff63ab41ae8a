import { idSchema } from '@banquette/core/contract/fields';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { photoFile } from './store';

/** `GET photo/<id>`, or `photo/<id>?size=thumb`. An id cannot be guessed, and its bytes never change. */
export function servePhoto(): HttpsFunction {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const { data: id } = idSchema.safeParse(request.path.split('/').pop());
    const size = request.query.size === 'thumb' ? 'thumb' : 'full';
    const file = id ? (await photoFile(id, size).get()).data() : undefined;
    if (!file) {
      response.sendStatus(404);
      return;
    }
    response
      .set({
        'Content-Type': 'image/webp',
        'Cache-Control': 'public, max-age=31536000, immutable',
        'X-Content-Type-Options': 'nosniff',
        // A browser may draw only such an image into the picture that a guest shares.
        'Access-Control-Allow-Origin': '*',
      })
      .send(file.bytes);
  });
}
