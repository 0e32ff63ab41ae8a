import { tableSchema, type Table } from '@banquette/core/floorplan/schema';
import { findCity } from '@banquette/core/shared/cities';
import { searchTokens } from '@banquette/core/shared/text';
import { roleId, type Role } from '@banquette/core/staff/roles';
import { venueRoleSchema, type VenueRole } from '@banquette/core/staff/schema';
import { venueSchema, type Venue } from '@banquette/core/venues/schema';
import { geohashForLocation } from 'geofire-common';
import { adminDb, uniqueId } from './admin';
import { START } from './clock';
import { aPerson, type Person, type PersonOptions } from './people';

interface VenueOptions extends Partial<Venue> {
  /** How many, or what sets each one apart. */
  tables?: number | Partial<Table>[];
}

export interface TestVenue extends Venue {
  tables: Table[];
  /** The first table. */
  table: Table;
  admin: Person;
}

export function tableAt(venueId: string, index: number, options: Partial<Table>) {
  return tableSchema.parse({
    id: `${venueId}_t${index + 1}`,
    venueId,
    name: `T${index + 1}`,
    zone: 'Main floor',
    shape: 'rect',
    x: 1 + (index % 5) * 4,
    y: 1 + Math.floor(index / 5) * 4,
    w: 3,
    h: 2,
    capacity: 8,
    minSpendCents: 50_000,
    depositCents: 10_000,
    weekdayPrices: {},
    datePrices: {},
    active: true,
    ...options,
  } satisfies Table);
}

function venueWith(id: string, tables: Table[], options: Partial<Venue>) {
  const city = findCity(options.city ?? 'chicago');
  if (!city) throw new Error(`There is no city "${options.city}".`);
  const { name = `Club ${id.slice(-6)}`, lat = city.lat, lng = city.lng } = options;
  const minimums = tables.filter((table) => table.active).map((table) => table.minSpendCents);

  return venueSchema.parse({
    id,
    name,
    description: 'Low light and a long bar.',
    address: '12 Lantern Street',
    area: 'River North',
    lat,
    lng,
    city: city.slug,
    timeZone: city.timeZone,
    currency: city.currency,
    genres: ['House'],
    photos: [],
    hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '22:00', close: '04:00' })),
    specialNights: {},
    dressCode: 'Smart',
    minimumAge: 21,
    contact: '',
    status: 'published',
    statusReason: null,
    bookingWindowDays: 30,
    cancelHours: 24,
    servicePercent: 0,
    taxPercent: 0,
    ratingAvg: 0,
    ratingCount: 0,
    ratingSpread: [0, 0, 0, 0, 0],
    landmarks: [],
    floorplanVersion: 1,
    tableCount: minimums.length,
    lowestMinimumCents: minimums.length ? Math.min(...minimums) : null,
    menuCategories: [],
    geohash: geohashForLocation([lat, lng]),
    searchTokens: searchTokens(name),
    createdAt: START,
    ...options,
  } satisfies Venue);
}

/** A published venue in Chicago, open daily from 22:00 to 04:00, with its tables and an admin. */
export async function aVenue({ tables: wanted = 1, ...options }: VenueOptions = {}): Promise<TestVenue> {
  const id = options.id ?? uniqueId('venue');
  const each = typeof wanted === 'number' ? Array.from({ length: wanted }, () => ({})) : wanted;
  const tables = each.map((table, index) => tableAt(id, index, table));
  const venue = venueWith(id, tables, options);

  const batch = adminDb.batch().set(adminDb.doc(`venues/${id}`), venue);
  for (const table of tables) batch.set(adminDb.doc(`venues/${id}/tables/${table.id}`), table);
  const [admin] = await Promise.all([aMember(venue, 'admin'), batch.commit()]);
  return { ...venue, tables, table: tables[0]!, admin };
}

/** A new person with a role at the venue. */
export async function aMember(venue: { id: string }, role: Role, options: PersonOptions = {}) {
  const person = await aPerson({ displayName: 'Sam Okafor', ...options });
  const membership: VenueRole = {
    venueId: venue.id,
    userId: person.uid,
    role,
    invitationId: null,
    createdAt: START,
  };
  await adminDb.doc(`roles/${roleId(venue.id, person.uid)}`).set(venueRoleSchema.parse(membership));
  return person;
}

/** A venue that the server has seen change, and so has put in its lists if it is published. */
export async function aListedVenue(options: VenueOptions = {}) {
  const venue = await aVenue({ ...options, dressCode: '' });
  await venue.admin.call('updateVenue', { venueId: venue.id, dressCode: 'Smart' });
  return venue;
}
