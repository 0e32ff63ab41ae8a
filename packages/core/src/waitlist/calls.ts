import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { dateSchema, nothing, timeSchema, venueIdSchema } from '../contract/fields';
import { MAX_IN_LINE, MAX_LINES_PER_GUEST, wishSchema } from './schema';

const byNight = z.object({ venueId: venueIdSchema, date: dateSchema });

export const waitlistCalls = {
  /** Joining again changes the wish and keeps the place. */
  joinWaitlist: {
    access: 'signed-in',
    input: byNight.extend({ ...wishSchema.shape, arriveTime: timeSchema.optional() }),
    output: z.object({ place: z.int() }),
  },
  leaveWaitlist: { access: 'signed-in', input: byNight, output: nothing },
} satisfies Calls;

export const waitlistReasons = {
  'table-is-free': 'A table that fits is free right now, so there is no need to wait.',
  'no-table-fits': 'No table here seats that party within that minimum spend.',
  'waitlist-full': `The waitlist for that night is full, with ${MAX_IN_LINE} parties.`,
  'too-many-waitlists': `You can wait for at most ${MAX_LINES_PER_GUEST} nights at once. Leave one first.`,
} satisfies Reasons;
