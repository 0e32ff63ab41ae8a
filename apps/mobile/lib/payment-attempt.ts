import { cameTooLate } from '@banquette/core/payments/refunds';
import type { Payment } from '@banquette/core/payments/schema';
import type { Caller } from './api/client';
import { AppError, toAppError } from './api/errors';
import type { PaymentSubject } from './api/payments';
import type { PaymentPrompt, PaymentSheet } from './services/payment-sheet';

/** The server's word for how a try ended, or `dismissed` when the guest closed the sheet before paying. */
export type PaymentOutcome =
  'succeeded' | 'failed' | 'pending' | 'requires_action' | 'refunded' | 'dismissed';

/** One try at paying. The server keeps one payment for a subject, so trying again never charges twice. */
export async function attemptPayment(
  { call, sheet }: { call: Caller; sheet: PaymentSheet | null },
  subject: PaymentSubject,
  shown: PaymentPrompt,
): Promise<PaymentOutcome> {
  const { paymentId, amountCents } = await call('startPayment', subject);
  if (amountCents === 0) return 'succeeded';
  if (!sheet) throw new AppError('payments-not-configured');

  const prompt = { ...shown, amountCents };
  let methodToken = await sheet.collect(prompt);
  if (methodToken === null) return 'dismissed';
  try {
    while (methodToken !== null) {
      const { status, action } = await call('confirmPayment', { paymentId, methodToken });
      if (status !== 'requires_action') return status;
      methodToken = await sheet.completeAction(prompt, action);
    }
    return 'requires_action';
  } catch (error) {
    // The request may have arrived, so a lost answer is not a failed payment.
    if (toAppError(error).outcomeUnknown) return 'pending';
    throw error;
  }
}

/** What a stored payment says of a try that this screen did not see end, as after a reload. */
export function outcomeOnRecord(payment: Payment | undefined): PaymentOutcome | undefined {
  if (payment && cameTooLate(payment)) return 'refunded';
  return payment?.providerRef ? payment.status : undefined;
}
