import { venueIdSchema } from '@banquette/core/contract/fields';
import { venueSchema, type Venue } from '@banquette/core/venues/schema';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { AppError } from '@/lib/api/errors';
import { venueDoc } from '@/lib/api/venues';

/** A venue, live, with a copy that opens offline. A hidden, missing or mistyped one is `forbidden`. */
export function useVenue(venueId: string | null | undefined): Live<Venue | null> {
  const db = useDb();
  const { data: id } = venueIdSchema.safeParse(venueId);
  const venue = useLiveDoc(id ? venueDoc(db, id) : null, { copy: venueSchema });
  return venueId && !id ? { ...venue, error: new AppError('forbidden') } : venue;
}
