import * as z from 'zod';
import { partySizeSchema } from '../booking/calls';
import { noteSchema } from '../booking/schema';
import type { Calls, Reasons } from '../contract/define';
import {
  dateSchema,
  idSchema,
  nothing,
  requestIdSchema,
  text,
  timeSchema,
  venueIdSchema,
} from '../contract/fields';
import { scanSchema } from './schema';

export const MAX_SCANNED_LENGTH = 200;

/** Any text passes, so that a stranger's QR code is answered as `unknown`. */
const byCode = z.object({
  venueId: venueIdSchema,
  code: z.string().max(MAX_SCANNED_LENGTH, 'That is not a check-in code.'),
});
const byReservation = z.object({ reservationId: idSchema });
const headcountSchema = z.int().min(0).max(1000);

export const staffBookingSchema = z
  .object({
    source: z.enum(['walk-in', 'phone']),
    name: text(60).default(''),
    note: noteSchema.default(''),
    partySize: partySizeSchema,
  })
  .refine(({ source, name }) => source === 'walk-in' || name !== '', {
    path: ['name'],
    error: 'Enter the name that the booking is under.',
  });

export const doorCalls = {
  /** Admits everyone on the code who is not in yet, or `count` of them. */
  checkIn: {
    access: 'tonight',
    input: byCode.extend({
      count: partySizeSchema.optional(),
      /** Without a count, leaves out the friends who will come on their own pass. */
      keepPassSeats: z.boolean().optional(),
      requestId: requestIdSchema,
    }),
    output: scanSchema,
  },
  /**
   * Changes how many of a party are in, `from` the figure that staff saw. Zero undoes the check-in. On a pass,
   * one fewer takes back that friend's arrival.
   */
  correctCheckIn: {
    access: 'tonight',
    input: byCode.extend({ from: headcountSchema, to: headcountSchema }),
    output: nothing,
  },
  /** A walk-in is seated now. A phone booking is for `date` (default tonight) and takes no deposit. */
  addBooking: {
    access: 'tonight',
    input: staffBookingSchema.safeExtend({
      tableId: idSchema,
      date: dateSchema.optional(),
      arriveTime: timeSchema.optional(),
      requestId: requestIdSchema,
    }),
    output: byReservation,
  },
  moveReservation: { access: 'tonight', input: byReservation.extend({ tableId: idSchema }), output: nothing },
  endBooking: {
    access: 'tonight',
    input: byReservation.extend({ status: z.enum(['no_show', 'cancelled']) }),
    output: nothing,
  },
} satisfies Calls;

export const doorReasons = {
  'too-many-arrivals': 'That is more people than this code admits.',
  'count-changed': 'Another door has changed this count. Check it and try again.',
  'has-orders': 'This table has ordered, so its check-in cannot be undone.',
  'night-over': 'That night has ended, so it can no longer be changed.',
  'not-due-yet': 'This party is not late yet.',
} satisfies Reasons;
