import { takesBookings } from '@banquette/core/finder/found';
import { freeKinds, tablesLeft, type TablesLeft } from '@banquette/core/finder/summaries';
import type { Venue } from '@banquette/core/venues/schema';
import { useLiveDoc } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';
import { useDb } from '@/hooks/shared/useServices';
import { nightSummaryDoc, roomSummaryDoc } from '@/lib/api/finder';

/** What is left at a venue on a night. Null while that is not known, as when offline. */
export function useTablesLeft(
  venue: Venue | null | undefined,
  date: string,
): TablesLeft | 'not-on-sale' | null {
  const db = useDb();
  const now = useNow();
  const venueId = venue && takesBookings(venue, date, now) ? venue.id : null;
  const room = useLiveDoc(venueId ? roomSummaryDoc(db, venueId) : null);
  const night = useLiveDoc(venueId ? nightSummaryDoc(db, venueId, date) : null);
  if (venue && !venueId) return 'not-on-sale';
  if (!room.data || night.data === undefined || night.reconnecting) return null;
  return tablesLeft(freeKinds(room.data.kinds, night.data?.taken ?? [], date, now));
}
