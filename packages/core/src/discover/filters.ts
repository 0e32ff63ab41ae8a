import type { VenueEvent } from '../events/schema';
import { fold, matchesSearch, queryToken } from '../shared/text';
import { opensOn, type Listing } from './directory';

export interface Filters {
  text: string;
  date: string | null;
  genre: string | null;
  area: string | null;
}

const MAX_SPELLINGS = 10;

export const NO_FILTERS: Filters = { text: '', date: null, genre: null, area: null };

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

function matchesKind(place: Pick<Listing, 'area' | 'genres'>, { genre, area }: Filters): boolean {
  return (
    (genre === null || place.genres.some((each) => fold(each) === fold(genre))) &&
    (area === null || fold(place.area) === fold(area))
  );
}

export function matchingListings(listings: Listing[], filters: Filters): Listing[] {
  const { text, date } = filters;
  const typed = queryToken(text) !== null;
  return listings.filter(
    (listing) =>
      (date === null || opensOn(listing, date)) &&
      matchesKind(listing, filters) &&
      (!typed || matchesSearch(text, listing.name, listing.area, ...listing.genres)),
  );
}

/** Those that have not ended, soonest first. */
export function matchingEvents(events: VenueEvent[], filters: Filters, now: number): VenueEvent[] {
  return events
    .filter(
      (event) =>
        event.endsAt > now &&
        (filters.date === null || event.date === filters.date) &&
        matchesKind(event, filters) &&
        matchesSearch(filters.text, event.title, event.venue.name, ...event.lineup),
    )
    .sort((a, b) => a.startsAt - b.startsAt);
}

/** Discover features one event of a venue at a time: the first that it is given. */
export function onePerVenue(events: VenueEvent[]): VenueEvent[] {
  return events.filter((event) => events.find(({ venueId }) => venueId === event.venueId) === event);
}

/** Distinct names, whatever their case and accents, the most used first. */
export function mostUsed(names: string[]): string[] {
  const uses = new Map<string, number>();
  for (const name of names) uses.set(name, (uses.get(name) ?? 0) + 1);
  const seen = new Set(['']);
  return [...uses]
    .sort(([a, aUses], [b, bUses]) => bUses - aUses || a.localeCompare(b))
    .map(([name]) => name)
    .filter((name) => !seen.has(fold(name)) && seen.add(fold(name)));
}

/** Every way in which `names` spell one name, for a query that can only match exactly. */
export function spellingsOf(name: string, names: string[]): string[] {
  return [...new Set([name, ...names])].filter((each) => fold(each) === fold(name)).slice(0, MAX_SPELLINGS);
}
