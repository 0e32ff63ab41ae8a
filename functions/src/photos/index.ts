import type { Feature } from '../kernel/feature';
import { rateRef } from '../kernel/rateLimit';
import { removePhotosOf, removeUnusedPhotos } from './removeUnused';
import { servePhoto } from './servePhoto';
import { uploadPhoto } from './uploadPhoto';

export const photos = {
  calls: { uploadPhoto },
  firstReads: { uploadPhoto: (_, userId) => [rateRef('uploadPhoto', userId)] },
  // The largest request takes about 16 MB before any handler runs. Eighty of them would not fit beside a
  // decoder, so a burst spreads over more instances.
  options: { uploadPhoto: { memory: '1GiB', concurrency: 16 } },
  reactions: { accountDeleted: removePhotosOf },
  sweep: [removeUnusedPhotos],
  functions: () => ({ photo: servePhoto() }),
} satisfies Feature;
