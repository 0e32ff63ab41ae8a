import { weekdayOf } from '../shared/dates';
import type { Venue } from '../venues/schema';
import { CELL_LENGTH } from './geo';

/** Enough of a published venue to pin it, find it and sort it. Cards are drawn from the venue itself. */
export interface Listing extends Pick<Venue, 'id' | 'name' | 'lat' | 'lng' | 'area' | 'genres'> {
  openDays: number[];
  /** Special nights, and whether the venue opens on each. */
  openDates: Record<string, boolean>;
}

/**
 * `directory/{city}_{geohash}`: every published venue of a city in one cell. Firestore cannot sort by distance,
 * so the app reads these few documents and sorts for itself, however many venues there are.
 */
export interface DirectoryPage {
  id: string;
  city: string;
  /** Every prefix of the cell's geohash, so that a map finds it at any zoom. */
  cells: string[];
  venueIds: string[];
  /** `Listing[]` as JSON, which travels and parses several times faster than Firestore's nested maps. */
  listings: string;
}

type Placed = Pick<Venue, 'city' | 'geohash'>;

export function listingOf({ id, name, lat, lng, area, genres, hours, specialNights }: Venue): Listing {
  const openDates = Object.fromEntries(
    Object.entries(specialNights).map(([date, night]) => [date, night.hours !== null]),
  );
  return { id, name, lat, lng, area, genres, openDays: hours.map(({ day }) => day), openDates };
}

export function opensOn({ openDays, openDates }: Listing, date: string): boolean {
  return openDates[date] ?? openDays.includes(weekdayOf(date));
}

export function pageIdOf({ city, geohash }: Placed): string {
  return `${city}_${geohash.slice(0, CELL_LENGTH)}`;
}

export function blankPageFor(venue: Placed): DirectoryPage {
  const cells = Array.from({ length: CELL_LENGTH + 1 }, (_, length) => venue.geohash.slice(0, length));
  return { id: pageIdOf(venue), city: venue.city, cells, venueIds: [], listings: '[]' };
}

export function withListings(page: DirectoryPage, listings: Listing[]): DirectoryPage {
  const ordered = [...listings].sort((a, b) => (a.id < b.id ? -1 : 1));
  return { ...page, venueIds: ordered.map(({ id }) => id), listings: JSON.stringify(ordered) };
}

export function listingsIn(pages: readonly DirectoryPage[]): Listing[] {
  return pages.flatMap((page) => JSON.parse(page.listings) as Listing[]);
}
