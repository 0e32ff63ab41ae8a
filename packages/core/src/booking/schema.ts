import * as z from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, text, venueIdSchema } from '../contract/fields';
import { settlementSchema } from '../orders/schema';
import { venueCardSchema } from '../venues/schema';

export const noteSchema = text(300);

export const reservationStatusSchema = z.enum([
  'held',
  'confirmed',
  'checked_in',
  'completed',
  'cancelled',
  'no_show',
]);
export type ReservationStatus = z.infer<typeof reservationStatusSchema>;

/** `expired` and `released` end a hold. `host` and `venue` can also end a confirmed booking. */
const cancelCauseSchema = z.enum(['expired', 'released', 'host', 'venue']);
export type CancelCause = z.infer<typeof cancelCauseSchema>;

/** `reservations/{id}`. It carries the terms agreed at the hold, so later edits of the venue leave it alone. */
export const reservationSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  venue: venueCardSchema,
  source: z.enum(['app', 'waitlist', 'walk-in', 'phone']),
  status: reservationStatusSchema,
  /** Shared with the slot for as long as the table is this reservation's. */
  claim: z.string(),
  checkinCode: z.string(),

  tableId: idSchema,
  tableName: z.string(),
  zone: z.string(),
  date: dateSchema,
  opensAt: instantSchema,
  closesAt: instantSchema,
  arriveAt: instantSchema,

  /** Null when staff entered the booking, or the host's account is gone. */
  hostId: idSchema.nullable(),
  hostName: z.string(),
  /** The host and the friends who joined: the people who may read this. */
  partyIds: z.array(idSchema),
  partySize: z.int(),
  note: noteSchema,

  currency: z.string(),
  minSpendCents: centsSchema,
  depositCents: centsSchema,
  servicePercent: z.number(),
  taxPercent: z.number(),
  cancelHours: z.int(),
  /** The last instant at which cancelling returns the deposit. */
  refundUntil: instantSchema,

  paymentId: idSchema.nullable(),
  /** Friends' shares of the deposit. */
  sharePaymentIds: z.array(idSchema),
  /** The deposit paid, less what the venue has given back. */
  depositHeldCents: centsSchema,
  /** Orders that count toward the minimum. */
  ordersCents: centsSchema,
  settlements: z.array(settlementSchema),
  /** Set once the host asks friends to chip in. The share is fixed when the first one is paid. */
  chipIn: z.object({ shareCents: centsSchema.nullable() }).nullable(),
  runningLate: z
    .object({ arriveAt: instantSchema, state: z.enum(['asked', 'accepted', 'declined']) })
    .nullable(),

  arrivedCount: z.int(),
  checkedInAt: instantSchema.nullable(),
  checkedInBy: idSchema.nullable(),
  cancellation: z
    .object({
      cause: cancelCauseSchema,
      reason: z.string().nullable(),
      refundedCents: centsSchema,
      at: instantSchema,
    })
    .nullable(),

  holdExpiresAt: instantSchema.nullable(),
  /** When time alone next changes the status. The sweep finds its work by this. */
  dueAt: instantSchema.nullable(),
  /** Null for a hold that never became a booking. */
  confirmedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Reservation = z.infer<typeof reservationSchema>;

/**
 * `venues/{venueId}/slots/{date}_{tableId}`: the lock on a table for a night, and all that strangers see of
 * a reservation. A free table has none.
 */
export const slotSchema = z.object({
  date: dateSchema,
  tableId: idSchema,
  state: z.enum(['held', 'booked', 'closed']),
  holdExpiresAt: instantSchema.nullable(),
  claim: z.string(),
});
export type Slot = z.infer<typeof slotSchema>;
