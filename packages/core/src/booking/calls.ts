import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, dateSchema, idSchema, nothing, requestIdSchema, timeSchema } from '../contract/fields';
import { noteSchema } from './schema';

export const partySizeSchema = z
  .int('Give the party size as a whole number.')
  .min(1, 'A party is at least one person.')
  .max(1000, 'That party is too large.');

const byReservation = z.object({ reservationId: idSchema });

export const bookingCalls = {
  holdTable: {
    access: 'signed-in',
    input: z.object({
      tableId: idSchema,
      date: dateSchema,
      partySize: partySizeSchema,
      arriveTime: timeSchema.optional(),
      requestId: requestIdSchema,
    }),
    output: byReservation,
  },
  /** Backing out of Checkout. It leaves a booking that has been confirmed meanwhile alone. */
  releaseHold: { access: 'signed-in', input: byReservation, output: nothing },
  saveNote: { access: 'signed-in', input: byReservation.extend({ note: noteSchema }), output: nothing },
  cancelReservation: {
    access: 'signed-in',
    /** When `expectedRefundCents` is no longer right, `refund-changed` carries the new `refundCents`. */
    input: byReservation.extend({ expectedRefundCents: centsSchema.optional() }),
    output: z.object({ refundedCents: centsSchema }),
  },
} satisfies Calls;

export const bookingReasons = {
  'table-unavailable': 'That table has just been taken.',
  'venue-unavailable': 'This venue is not taking bookings.',
  'party-too-large': 'That table does not seat the whole party.',
  'date-past': 'That night has passed.',
  'date-too-far': 'Bookings for that night have not opened yet.',
  'venue-closed': 'The venue is closed that night.',
  'arrival-unavailable': 'That arrival time is not on offer. Pick another.',
  'hold-expired': 'Your hold has ended, and nothing was charged.',
  'not-host': 'Only the host can do that.',
  'wrong-status': 'This booking has changed, so that is no longer possible.',
  'refund-changed': 'The refund has changed. Check the new amount before you cancel.',
} satisfies Reasons;
