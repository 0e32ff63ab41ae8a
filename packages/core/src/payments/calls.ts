import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, idSchema } from '../contract/fields';

export const paymentsCalls = {
  /**
   * For a reservation, its host pays the deposit and a friend who joined pays a share. Asking again gives the
   * same payment. When there is nothing to pay, the booking is confirmed here and `amountCents` is 0.
   */
  startPayment: {
    access: 'signed-in',
    input: z
      .object({ reservationId: idSchema.optional(), ticketId: idSchema.optional() })
      .refine((input) => !input.reservationId !== !input.ticketId, 'Name one reservation or one ticket.'),
    output: z.object({ paymentId: idSchema, amountCents: centsSchema }),
  },
  confirmPayment: {
    access: 'signed-in',
    input: z.object({ paymentId: idSchema, methodToken: z.string().min(1).max(2000) }),
    output: z.object({
      /**
       * `failed`: declined, and the hold stays. `pending`: the outcome is unknown, and calling again is safe.
       * `requires_action`: hand `action` to the payment sheet, then call again with the token that it gives.
       * `refunded`: the money came too late, and is on its way back.
       */
      status: z.enum(['succeeded', 'failed', 'pending', 'requires_action', 'refunded']),
      action: z.string().nullable(),
    }),
  },
} satisfies Calls;

export const paymentsReasons = {
  'payments-not-configured': 'Payments are not set up yet, so nothing can be paid in the app.',
  'nothing-to-pay': 'There is nothing for you to pay here.',
  'amount-changed': 'The amount has changed. Check it, then pay again.',
  'refund-too-large': 'That is more than is left to refund.',
} satisfies Reasons;
