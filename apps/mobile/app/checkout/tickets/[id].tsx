import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { TicketCheckoutScreen } from '@/components/tickets/TicketCheckoutScreen';

export default function TicketCheckoutRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <TicketCheckoutScreen ticketId={id} />
    </RequireSignIn>
  );
}
