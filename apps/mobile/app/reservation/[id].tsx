import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { ReservationScreen } from '@/components/booking/ReservationScreen';

export default function ReservationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <ReservationScreen reservationId={id} />
    </RequireSignIn>
  );
}
