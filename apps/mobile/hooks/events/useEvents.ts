import { idSchema } from '@banquette/core/contract/fields';
import type { VenueEvent } from '@banquette/core/events/schema';
import { HOUR } from '@banquette/core/shared/dates';
import type { Stock } from '@banquette/core/tickets/schema';
import { useQueryClient } from '@tanstack/react-query';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';
import { usePagedQuery, type Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { eventDoc, managedEvents, stockDoc, type Tense } from '@/lib/api/events';

/** An event, live. It is null when called off, hidden or mistyped, which the rules do not tell apart. */
export function useEvent(eventId: string): Live<VenueEvent | null> {
  const db = useDb();
  const { data: id } = idSchema.safeParse(eventId);
  const event = useLiveDoc(id ? eventDoc(db, id) : null);
  return !id || event.error?.reason === 'forbidden' ? { ...event, data: null, error: null } : event;
}

export function useStock({ id, ticketPriceCents }: VenueEvent): Stock | undefined {
  const db = useDb();
  return useLiveDoc(ticketPriceCents === null ? null : stockDoc(db, id)).data ?? undefined;
}

export function useManagedEvents(venueId: string, tense: Tense): Paged<VenueEvent> {
  const now = useNow();
  // The hour is in the key, so that a tablet left open moves finished events to Past.
  const key = ['managedEvents', venueId, tense, Math.floor(now / HOUR)];
  return usePagedQuery(key, managedEvents(useDb(), venueId, tense, now));
}

export function useRefreshManagedEvents(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: ['managedEvents'] });
}
