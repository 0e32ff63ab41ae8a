import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { PaymentHistoryScreen } from '@/components/people/PaymentHistoryScreen';

export default function PaymentHistoryRoute(): ReactNode {
  return (
    <RequireSignIn>
      <PaymentHistoryScreen />
    </RequireSignIn>
  );
}
