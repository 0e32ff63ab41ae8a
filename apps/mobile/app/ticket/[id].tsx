import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { TicketScreen } from '@/components/tickets/TicketScreen';

export default function TicketRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <TicketScreen ticketId={id} />
    </RequireSignIn>
  );
}
