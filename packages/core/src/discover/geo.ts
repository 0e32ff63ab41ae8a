import { distanceBetween, geohashForLocation } from 'geofire-common';
import { CITIES, type City } from '../shared/cities';

export interface Position {
  lat: number;
  lng: number;
}

/** What a map shows: its centre, and the degrees from edge to edge. */
export interface MapArea extends Position {
  latSpan: number;
  lngSpan: number;
}

/** A geohash of this length is about 39 by 20 km, so a city spans a few. */
export const CELL_LENGTH = 4;
/** Firestore takes at most this many values in one `array-contains-any`. */
const MAX_CELLS = 30;
const CITY_RADIUS_KM = 60;
const KM_PER_MILE = 1.609344;
const COUNTRIES_WITH_MILES = ['US', 'GB'];

export function distanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function nearestFirst<Place extends Position>(places: readonly Place[], from: Position): Place[] {
  return places
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}

export function isInCity(position: Position, city: City): boolean {
  return distanceKm(position, city) <= CITY_RADIUS_KM;
}

export function cityAt(position: Position): City | undefined {
  return nearestFirst(CITIES, position).find((city) => isInCity(position, city));
}

/** In the unit of the country's street signs: "0.4 mi", "12 km". */
export function formatDistance(km: number, country: string): string {
  const [amount, unit] = COUNTRIES_WITH_MILES.includes(country) ? [km / KM_PER_MILE, 'mi'] : [km, 'km'];
  if (amount < 0.1) return `Under 0.1 ${unit}`;
  return `${amount < 9.95 ? amount.toFixed(1) : Math.round(amount).toLocaleString('en-US')} ${unit}`;
}

/** The middle of every stretch of `size` degrees that a span touches. */
function middles(center: number, span: number, size: number): number[] {
  const first = Math.floor((center - span / 2) / size);
  const last = Math.floor((center + span / 2) / size);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index + 0.5) * size);
}

/** The geohashes that cover an area, as fine as one query allows. */
export function cellsCovering({ lat, lng, latSpan, lngSpan }: MapArea): string[] {
  for (let length = CELL_LENGTH; length > 0; length--) {
    const lats = middles(lat, latSpan, 180 / 2 ** Math.floor(length * 2.5)).filter(
      (each) => Math.abs(each) < 90,
    );
    const lngs = middles(lng, lngSpan, 360 / 2 ** Math.ceil(length * 2.5)).map(
      (each) => each - 360 * Math.round(each / 360),
    );
    if (lats.length * lngs.length <= MAX_CELLS) {
      return lats.flatMap((row) => lngs.map((column) => geohashForLocation([row, column], length)));
    }
  }
  // The empty geohash is the whole world.
  return [''];
}
