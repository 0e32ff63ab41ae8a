import { paymentSchema, type Payment } from '@banquette/core/payments/schema';
import { useLiveQuery } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { ownPaymentsFor, type PaymentSubject } from '@/lib/api/payments';

/** The signed-in person's latest payment for something, live. Undefined until there is one. */
export function useOwnPayment(subject: PaymentSubject): Payment | undefined {
  const db = useDb();
  const userId = useUserId();
  const rows = userId ? ownPaymentsFor(db, userId, subject) : null;
  const { data = [] } = useLiveQuery(['ownPayment', subject], rows, { copy: paymentSchema });
  return [...data].sort((a, b) => b.createdAt - a.createdAt)[0];
}
