import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePaymentHistory } from '@/hooks/people/usePaymentHistory';
import { PaymentCard } from './PaymentCard';

export function PaymentHistoryScreen(): ReactNode {
  const payments = usePaymentHistory();
  return (
    <Screen scroll={false} header={<BarHeader title="Payment history" back="/profile" />}>
      <PagedList
        query={payments}
        renderItem={(payment) => <PaymentCard payment={payment} />}
        empty={
          <EmptyState
            icon="card-outline"
            title="No payments yet"
            message="Deposits, tickets and their refunds are listed here."
            action={{ label: 'Find a venue', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
