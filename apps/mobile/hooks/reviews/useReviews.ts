import type { Reservation } from '@banquette/core/booking/schema';
import type { Opinion, Review } from '@banquette/core/reviews/schema';
import type { Venue } from '@banquette/core/venues/schema';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteDoc, setDoc, updateDoc } from 'firebase/firestore';
import { useLiveDoc, useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import type { Paged } from '@/hooks/shared/usePages';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { useWrite } from '@/hooks/shared/useWrite';
import type { AppError } from '@/lib/api/errors';
import { lastVisit, reviewDoc, reviewsOf } from '@/lib/api/reviews';
import { serverNow } from '@/lib/clock';

export function useVenueReviews({ id, ratingCount }: Venue): Paged<Review> {
  const db = useDb();
  // The count is in the key, so the list follows the rating beside it.
  return usePagedQuery(['reviews', id, ratingCount], ratingCount > 0 ? reviewsOf(db, id) : null, {
    pageSize: 4,
  });
}

export function useReview(reservationId: string): Live<Review | null> {
  return useLiveDoc(reviewDoc(useDb(), reservationId));
}

export function useLastVisit(venueId: string): Reservation | undefined {
  const [db, userId] = [useDb(), useUserId()];
  return useLiveQuery(['lastVisit', venueId], userId ? lastVisit(db, userId, venueId) : null).data?.[0];
}

/** Writes or edits the review of a reservation. Null deletes it. */
export function useSaveReview(
  { id, venueId, hostId }: Reservation,
  exists: boolean,
): UseMutationResult<void, AppError, Opinion | null> {
  const ref = reviewDoc(useDb(), id);
  const queryClient = useQueryClient();
  return useWrite(
    (opinion: Opinion | null) => {
      if (!opinion) return deleteDoc(ref);
      if (exists) return updateDoc(ref, opinion);
      const createdAt = Math.round(serverNow());
      return setDoc(ref, { ...opinion, id, reservationId: id, venueId, userId: hostId, createdAt });
    },
    { onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['reviews', venueId] }) },
  );
}
