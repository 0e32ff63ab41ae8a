import { habitsOf, type Habits } from '@banquette/core/floorplan/habits';
import type { Venue } from '@banquette/core/venues/schema';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { bookingHistoryOf } from '@/lib/api/floorplan';
import { readAll } from '@/lib/api/refs';

/** A visitor has none, and neither has a guest whose history cannot be read: booking goes on without. */
export function useHabits(venue: Venue): { habits: Habits; isLoading: boolean } {
  const db = useDb();
  const userId = useUserId();
  const history = useRead(
    ['bookingHistory', userId],
    userId ? () => readAll(bookingHistoryOf(db, userId)) : null,
  );
  return {
    habits: habitsOf(history.data ?? [], venue),
    isLoading: history.isLoading && history.failureCount === 0,
  };
}
