import type { Reservation } from '@banquette/core/booking/schema';
import { canReview } from '@banquette/core/reviews/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useReview } from '@/hooks/reviews/useReviews';
import { useUserId } from '@/hooks/shared/useSession';

function ReviewButton({ reservationId }: { reservationId: string }): ReactElement | null {
  const { data: review } = useReview(reservationId);
  if (review === undefined) return null;
  return (
    <Button
      variant="secondary"
      icon="star-outline"
      label={review ? 'Edit your review' : 'Write a review'}
      onPress={() => router.push(`/review/${reservationId}`)}
    />
  );
}

/** Shows only to the host of a completed reservation. */
export function ReviewPrompt({ reservation }: { reservation: Reservation }): ReactElement | null {
  return canReview(reservation, useUserId()) ? <ReviewButton reservationId={reservation.id} /> : null;
}
