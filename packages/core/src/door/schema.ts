import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../contract/fields';

/** `no-show` is a party whose table has gone to someone else. Only `admitted` changes anything. */
const outcomeSchema = z.enum([
  'admitted',
  'already-in',
  'another-night',
  'no-show',
  'cancelled',
  'refunded',
  'not-paid',
  'unknown',
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** Whom a code stands for, in the same shape for a table, a friend's pass and tickets. */
const bearerSchema = z.object({
  kind: z.enum(['reservation', 'pass', 'ticket']),
  name: z.string(),
  /** The table, or the event. */
  place: z.string(),
  date: dateSchema,
  /** The whole party or order, also on a pass. */
  size: z.int(),
  arrivedCount: z.int(),
  checkedInAt: instantSchema.nullable(),
  checkedInBy: idSchema.nullable(),
});
export type Bearer = z.infer<typeof bearerSchema>;

export const scanSchema = z.object({
  outcome: outcomeSchema,
  /** How many this scan let in. */
  admitted: z.int(),
  bearer: bearerSchema.nullable(),
  /** Who let them in, on `already-in`. */
  staffName: z.string().nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

export const UNKNOWN_CODE: Scan = { outcome: 'unknown', admitted: 0, bearer: null, staffName: null };
