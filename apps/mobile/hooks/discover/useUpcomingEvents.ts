import type { Listing } from '@banquette/core/discover/directory';
import { matchingEvents, NO_FILTERS, onePerVenue, type Filters } from '@banquette/core/discover/filters';
import type { VenueEvent } from '@banquette/core/events/schema';
import { HOUR } from '@banquette/core/shared/dates';
import type { Venue } from '@banquette/core/venues/schema';
import { useNow } from '@/hooks/shared/useNow';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import type { Paged } from '@/hooks/shared/usePages';
import { useDb } from '@/hooks/shared/useServices';
import {
  EVENTS_A_PAGE,
  eventsAtVenue,
  eventsInCity,
  FEATURED,
  narrowestOf,
  type Condition,
} from '@/lib/api/discover';
import type { BrowsedCity } from './useCity';
import { useFilledPage } from '@/hooks/shared/useFilledPage';
import { DISCOVER } from './useRefresh';

const PAGING = { pageSize: EVENTS_A_PAGE };

/** A query asks from the top of the hour, so that its key holds still. What has ended since is dropped here. */
function hourOf(now: number): number {
  return now - (now % HOUR);
}

function useEventsIn({ city, isKnown }: BrowsedCity, only: Condition[], filters: Filters): Paged<VenueEvent> {
  const db = useDb();
  const now = useNow();
  const rows = isKnown ? eventsInCity(db, city.slug, only, hourOf(now)) : null;
  const events = usePagedQuery([DISCOVER, 'events', city.slug, only, hourOf(now)], rows, PAGING);
  return {
    ...events,
    isLoading: !isKnown || events.isLoading,
    items: matchingEvents(events.items, filters, now),
  };
}

export function useCityEvents(city: BrowsedCity, filters: Filters, listings: Listing[]): Paged<VenueEvent> {
  return useFilledPage([city.city.slug, filters], useEventsIn(city, narrowestOf(filters, listings), filters));
}

/** Each venue's next featured event, from a night on. */
export function useFeaturedEvents(city: BrowsedCity, filters: Filters, from: string): Paged<VenueEvent> {
  const events = useEventsIn(city, [FEATURED], filters);
  const items = onePerVenue(events.items.filter((event) => from === city.tonight || event.date >= from));
  return useFilledPage([city.city.slug, filters, from], { ...events, items });
}

export function useEventsAt(venue: Venue): Paged<VenueEvent> {
  const db = useDb();
  const now = useNow();
  const key = [DISCOVER, 'events-at', venue.id, venue.status, hourOf(now)];
  const events = usePagedQuery(key, eventsAtVenue(db, venue, hourOf(now)), { ...PAGING, staleTime: 0 });
  return { ...events, items: matchingEvents(events.items, NO_FILTERS, now) };
}
