import type { Venue } from '@banquette/core/venues/schema';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { readOne } from '@/lib/api/refs';
import { venueDoc } from '@/lib/api/venues';
import { DISCOVER } from './useRefresh';

/** The venue behind a card, read when the card is drawn. Undefined until then, and null once it is hidden. */
export function useListedVenue(venueId: string): Venue | null | undefined {
  const db = useDb();
  const { data, error } = useRead([DISCOVER, 'venue', venueId], () => readOne(venueDoc(db, venueId)));
  return error?.reason === 'forbidden' || (data && data.status !== 'published') ? null : data;
}
