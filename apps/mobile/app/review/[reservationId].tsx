import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { ReviewScreen } from '@/components/reviews/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { reservationId } = useLocalSearchParams<{ reservationId: string }>();
  return (
    <RequireSignIn>
      <ReviewScreen reservationId={reservationId} />
    </RequireSignIn>
  );
}
