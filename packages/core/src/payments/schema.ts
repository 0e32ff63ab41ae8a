import * as z from 'zod';
import { centsSchema, dateSchema, idSchema, instantSchema, venueIdSchema } from '../contract/fields';

const refundSchema = z.object({
  id: idSchema,
  amountCents: centsSchema,
  /** `late`: the money came after its hold had ended. `share`: a friend paid this part instead. */
  cause: z.enum(['cancelled', 'venue', 'late', 'share']),
  /** One that the provider failed stays pending and is tried again. */
  status: z.enum(['pending', 'succeeded']),
  /** Part of the idempotency key. It rises only after a definite failure. */
  attempt: z.int(),
  createdAt: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

/** `payments/{id}`: one for each thing that a person pays for, however many tries it takes. */
export const paymentSchema = z.object({
  id: idSchema,
  purpose: z.enum(['deposit', 'tickets', 'share']),
  /** Null once the payer's account is gone. */
  userId: idSchema.nullable(),
  reservationId: idSchema.nullable(),
  ticketId: idSchema.nullable(),
  venueId: venueIdSchema,
  venueName: z.string(),
  date: dateSchema,
  amountCents: centsSchema,
  currency: z.string(),
  /** `refunded` once all of it is back with the payer. */
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  /** The provider's intent for the current attempt. */
  providerRef: z.string().nullable(),
  /** Part of the idempotency key: kept after a timeout, raised after a decline. */
  attempt: z.int(),
  refunds: z.array(refundSchema),
  /** The sum of the refunds that have succeeded. */
  refundedCents: centsSchema,
  /** The sum of those that are still pending. */
  refundingCents: centsSchema,
  /** Set while the provider may know an outcome that we do not. The sweep finds its work by this. */
  dueAt: instantSchema.nullable(),
  paidAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
