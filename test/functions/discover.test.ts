import { listingsIn } from '@banquette/core/discover/directory';
import { matchingEvents, matchingListings, NO_FILTERS } from '@banquette/core/discover/filters';
import { cellsCovering } from '@banquette/core/discover/geo';
import { inPriceOrder } from '@banquette/core/finder/found';
import { beforeEach, expect, test } from 'vitest';
import {
  directoryInCells,
  directoryOfCity,
  eventsAtVenue,
  eventsInCity,
  FEATURED,
  narrowestOf,
} from '@/lib/api/discover';
import { docOf, readAll, readOne } from '@/lib/api/refs';
import { aHold, aListedVenue, aPerson, aPlatformAdmin, aVisitor, NIGHT, setClock, START } from '../support';
import { anEvent } from '../support/events';

beforeEach(() => setClock(START));

async function search(db, city, changes) {
  const filters = { ...NO_FILTERS, ...changes };
  const listings = listingsIn(await readAll(directoryOfCity(db, city)));
  const events = await readAll(eventsInCity(db, city, narrowestOf(filters, listings), START));
  return [...matchingListings(listings, filters), ...matchingEvents(events, filters, START)].map(
    ({ id }) => id,
  );
}

async function findTables(wish) {
  const pages = [];
  do pages.push(await aVisitor().call('findTables', { date: NIGHT, ...wish, after: pages.at(-1)?.next }));
  while (pages.at(-1).next);
  return inPriceOrder(pages);
}

test('draft, pending and suspended venues and their events are in no list, search, map or direct read', async () => {
  const city = 'dallas';
  const statuses = ['published', 'draft', 'pending', 'published'] as const;
  const venues = await Promise.all(statuses.map((status) => aListedVenue({ city, status })));
  const events = await Promise.all(venues.map((venue) => anEvent(venue, { featured: true })));
  await (await aPlatformAdmin()).call('suspendVenue', { venueId: venues[3].id, reason: 'Licence' });

  for (const { db } of [aVisitor(), await aPerson()]) {
    const lists = await Promise.all([
      search(db, city, {}),
      search(db, city, { text: 'slow' }),
      readAll(eventsInCity(db, city, [FEATURED], START)),
      readAll(directoryInCells(db, cellsCovering({ ...venues[0], latSpan: 0.1, lngSpan: 0.1 }))),
      findTables({ city, partySize: 2 }),
      Promise.all(venues.map(({ id }) => readAll(eventsAtVenue(db, { id, status: 'published' }, START)))),
    ]);
    for (const list of lists) {
      expect(venues.map(({ id }) => JSON.stringify(list).includes(id))).toEqual([true, false, false, false]);
    }
    for (const [index, { id, table }] of venues.entries()) {
      for (const path of [
        `venues/${id}`,
        `venues/${id}/tables/${table.id}`,
        `events/${events[index].eventId}`,
      ]) {
        const outcome = await readOne(docOf(db, path)).then(
          () => 'read',
          ({ code }) => code,
        );
        expect(outcome, path).toBe(index === 0 ? 'read' : 'permission-denied');
      }
    }
  }
});

test('search matches the start of any word of a venue, event or lineup, and filters by date, genre and area', async () => {
  const city = 'houston';
  const hours = [{ day: 6, open: '22:00', close: '04:00' }];
  const venue = await aListedVenue({ city, name: 'Café Éden', area: 'Montrose', genres: ['Jazz'], hours });
  const { eventId } = await anEvent(venue, { lineup: ['Zoë Quill'] });
  const { db } = aVisitor();
  for (const [filters, expected] of [
    [{ text: 'cafe ed' }, [venue.id, eventId]],
    [{ text: ' QUI zoe' }, [eventId]],
    [{ text: 'afe' }, []],
    [{ date: NIGHT, genre: 'jazz' }, [venue.id, eventId]],
    [{ date: '2027-01-17' }, []],
    [{ genre: 'Jazz' }, [venue.id, eventId]],
    [{ area: 'montrose' }, [venue.id, eventId]],
    [{ area: 'Montrose', genre: 'House' }, []],
  ]) {
    const found = (await search(db, city, filters)).filter((id) => id.startsWith(venue.id));
    expect(found, JSON.stringify(filters)).toEqual(expected);
  }
});

test('"Saturday, 8 people, up to 120 each" lists the tables that are really free, cheapest a head first', async () => {
  const city = 'nashville';
  const zone = (name, minSpendCents, more = {}) => ({ name, zone: name, minSpendCents, ...more });
  const saturday = { weekdayPrices: { 6: { minSpendCents: 96_000, depositCents: 0 } } };
  const venues = [
    await aListedVenue({
      city,
      servicePercent: 20,
      taxPercent: 8,
      tables: [zone('Rates', 50_000), zone('Dear', 75_100)],
    }),
    await aListedVenue({
      city,
      tables: [
        zone('Held', 20_000),
        zone('Small', 20_000, { capacity: 7 }),
        zone('Plain', 60_000),
        zone('Saturday', 20_000, saturday),
      ],
    }),
  ];
  const { holdExpiresAt } = await aHold(venues[1]);
  const found = async () =>
    (await findTables({ city, partySize: 8, maxEachCents: 12_000 }))
      .filter(({ venue }) => venues.some(({ id }) => id === venue.id))
      .map(({ table, eachCents }) => `${table.name} ${eachCents}`);
  expect(await found()).toEqual(['Plain 7500', 'Rates 8000', 'Saturday 12000']);
  await setClock(holdExpiresAt);
  expect((await found())[0]).toBe('Held 2500');
});
