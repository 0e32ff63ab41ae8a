import { matchesSearch, queryToken } from '@banquette/core/shared/text';
import type { Venue } from '@banquette/core/venues/schema';
import type { VenueStatus } from '@banquette/core/venues/status';
import { useQueryClient } from '@tanstack/react-query';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useFilledPage } from '@/hooks/shared/useFilledPage';
import { usePagedQuery, type Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { venuesIn } from '@/lib/api/admin';

const KEY = 'venueQueue';

export function useVenueQueue(status: VenueStatus, typed: string): Paged<Venue> {
  const token = queryToken(typed);
  const page = usePagedQuery([KEY, status, token], venuesIn(useDb(), status, token), { staleTime: 0 });
  const items = page.items.filter(({ name, area, genres }) => matchesSearch(typed, name, area, ...genres));

  // The query matches one word, so the venue that matches them all may be on a later page.
  return useFilledPage([status, typed], { ...page, items });
}

/** A decision moves the venue to another list of the queue. */
export function useDecision<Name extends 'publishVenue' | 'sendVenueBack' | 'suspendVenue'>(
  name: Name,
  onDecided: () => void,
): CallMutation<Name> {
  const queryClient = useQueryClient();
  return useCall(name, {
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: [KEY] });
      onDecided();
    },
  });
}
