import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, nothing } from '../contract/fields';
import { deletionPreviewSchema } from './deletion';

export const peopleCalls = {
  previewDeletion: { access: 'signed-in', input: nothing, output: deletionPreviewSchema },
  deleteAccount: {
    access: 'signed-in',
    input: z.object({
      removeReviews: z.boolean().default(false),
      /** The sum of the forfeits that the person was shown. */
      expectedForfeitCents: centsSchema.optional(),
    }),
    output: nothing,
  },
} satisfies Calls;

export const peopleReasons = {
  'sole-admin': 'You are the only admin of a venue. Make someone else an admin, or close the venue, first.',
  'forfeit-changed': 'What you would lose has changed. Check the new amounts before you delete your account.',
} satisfies Reasons;
