import { isFree, offersOn, type Offer } from '@banquette/core/floorplan/offers';
import { inReadingOrder } from '@banquette/core/floorplan/plan';
import { useSlots, useTables } from '@/hooks/floorplan/useFloor';
import type { Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';

/** The tables that could take a party on a night, live. */
export function useFreeTables(venueId: string, wish: { date: string; partySize: number }): Live<Offer[]> {
  const now = useNow();
  const tables = useTables(venueId);
  const slots = useSlots(venueId, wish.date);
  const data = tables.data && slots.data && offersOn(inReadingOrder(tables.data), slots.data, wish, now);
  return { ...(tables.data ? slots : tables), data: data?.filter(isFree) };
}
