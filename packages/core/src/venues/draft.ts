import { geohashForLocation } from 'geofire-common';
import { findCity } from '../shared/cities';
import { searchTokens } from '../shared/text';
import type { Venue } from './schema';
import type { NewVenue, Settings } from './settings';

type Derived = Pick<Venue, 'timeZone' | 'currency' | 'geohash' | 'searchTokens' | 'hours'>;

function derivedFrom({ name, area, genres, city: slug, lat, lng, hours }: Settings): Derived {
  const city = findCity(slug);
  if (!city) throw new Error(`"${slug}" is not in the city list.`);
  return {
    timeZone: city.timeZone,
    currency: city.currency,
    geohash: geohashForLocation([lat, lng]),
    searchTokens: searchTokens(name, area, ...genres),
    hours: [...hours].sort((one, other) => one.day - other.day),
  };
}

/** A venue as it starts: hidden from guests, with no tables. */
export function draftVenue(id: string, given: NewVenue, now: number): Venue {
  const settings: Settings = {
    description: '',
    area: '',
    genres: [],
    photos: [],
    hours: [],
    dressCode: '',
    minimumAge: 0,
    contact: '',
    bookingWindowDays: 30,
    cancelHours: 24,
    servicePercent: 0,
    taxPercent: 0,
    ...given,
  };
  return {
    id,
    ...settings,
    ...derivedFrom(settings),
    status: 'draft',
    statusReason: null,
    specialNights: {},
    ratingAvg: 0,
    ratingCount: 0,
    ratingSpread: [0, 0, 0, 0, 0],
    landmarks: [],
    floorplanVersion: 0,
    tableCount: 0,
    lowestMinimumCents: null,
    menuCategories: [],
    createdAt: now,
  };
}

/** The fields to write for a change of settings, with those that follow from it. */
export function fieldsToWrite(venue: Venue, changes: Partial<Settings>): Partial<Venue> {
  return { ...changes, ...derivedFrom({ ...venue, ...changes }) };
}
