import type { Payment } from '@banquette/core/payments/schema';
import { usePagedQuery, type Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { paymentsBy } from '@/lib/api/people';

export function usePaymentHistory(): Paged<Payment> {
  const db = useDb();
  const userId = useUserId();
  return usePagedQuery(['payments', userId], userId ? paymentsBy(db, userId) : null, { staleTime: 0 });
}
