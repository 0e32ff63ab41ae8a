import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { photoUrlSchema, requestIdSchema } from '../contract/fields';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_PIXELS, MEGA, PHOTO_KINDS } from './photo';

export const photosCalls = {
  uploadPhoto: {
    access: 'signed-in',
    input: z.object({
      base64: z.string(),
      kind: z.enum(PHOTO_KINDS).default('picture'),
      requestId: requestIdSchema,
    }),
    output: z.object({ photoUrl: photoUrlSchema }),
  },
} satisfies Calls;

export const photosReasons = {
  'not-an-image': 'That file is not a photo that we can read. Choose a JPEG, PNG or WebP image.',
  'photo-too-large': `That photo is too large. The limit is ${MAX_UPLOAD_BYTES / MEGA} MB and ${MAX_UPLOAD_PIXELS / MEGA} megapixels.`,
} satisfies Reasons;
