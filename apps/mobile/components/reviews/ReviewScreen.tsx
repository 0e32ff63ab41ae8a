import { canReview } from '@banquette/core/reviews/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useReservation } from '@/hooks/booking/useReservation';
import { useReview } from '@/hooks/reviews/useReviews';
import { useUserId } from '@/hooks/shared/useSession';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({ reservationId }: { reservationId: string }): ReactElement {
  const userId = useUserId();
  const reservation = useReservation(reservationId);
  const review = useReview(reservationId);
  const earned = reservation.data && canReview(reservation.data, userId) ? reservation.data : null;
  if (earned && review.data !== undefined) return <ReviewForm reservation={earned} review={review.data} />;

  const { isLoading, error, retry } = earned ? review : reservation;
  return (
    <Screen header={<BarHeader title="Your review" back="/bookings" />}>
      {isLoading ? (
        <Skeleton className="h-72 rounded-card" />
      ) : error && error.reason !== 'forbidden' ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <EmptyState
          icon="star-outline"
          title="Nothing to review yet"
          message="The host of a table can review it once the night is over."
          action={{ label: 'Your bookings', onPress: () => router.navigate('/bookings') }}
        />
      )}
    </Screen>
  );
}
