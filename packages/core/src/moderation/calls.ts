import * as z from 'zod';
import type { Calls } from '../contract/define';
import { idSchema, nothing } from '../contract/fields';
import { reportSchema } from './schema';

export const moderationCalls = {
  sendReport: {
    access: 'signed-in',
    input: reportSchema.pick({ kind: true, targetId: true, reason: true }),
    output: nothing,
  },
  resolveReport: {
    access: 'platform-admin',
    input: z.object({ reportId: idSchema, action: z.enum(['hide', 'dismiss']) }),
    output: nothing,
  },
} satisfies Calls;
