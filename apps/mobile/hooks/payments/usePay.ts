import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCaller } from '@/hooks/shared/useCall';
import { useServices } from '@/hooks/shared/useServices';
import type { WriteOptions } from '@/hooks/shared/useWrite';
import type { AppError } from '@/lib/api/errors';
import type { PaymentSubject } from '@/lib/api/payments';
import { whenOnline } from '@/lib/api/when-online';
import { attemptPayment, type PaymentOutcome } from '@/lib/payment-attempt';
import type { PaymentPrompt } from '@/lib/services/payment-sheet';

export interface Purchase {
  subject: PaymentSubject;
  prompt: PaymentPrompt;
  /** Saves what goes with the payment. Resolving to false stops it. */
  beforePay?: () => Promise<boolean>;
}

export function usePay(
  { subject, prompt, beforePay }: Purchase,
  options: WriteOptions<void, PaymentOutcome>,
): UseMutationResult<PaymentOutcome, AppError, void> {
  const call = useCaller();
  const sheet = useServices().paymentSheet;
  return useMutation({
    ...options,
    mutationFn: () =>
      whenOnline(async () => {
        if (beforePay && !(await beforePay())) return 'dismissed';
        return attemptPayment({ call, sheet }, subject, prompt);
      }),
  });
}
