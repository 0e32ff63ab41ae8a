import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { ShareCheckoutScreen } from '@/components/party/ShareCheckoutScreen';

export default function ShareCheckoutRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <ShareCheckoutScreen reservationId={id} />
    </RequireSignIn>
  );
}
