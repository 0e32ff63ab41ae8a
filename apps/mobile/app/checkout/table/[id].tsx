import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { TableCheckoutScreen } from '@/components/booking/TableCheckoutScreen';

export default function TableCheckoutRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <TableCheckoutScreen reservationId={id} />
    </RequireSignIn>
  );
}
