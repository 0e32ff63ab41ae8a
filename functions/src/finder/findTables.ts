import { slotId, slotState } from '@banquette/core/booking/availability';
import type { Slot } from '@banquette/core/booking/schema';
import type { ParsedInput } from '@banquette/core/contract';
import type { FoundTable } from '@banquette/core/finder/calls';
import { tablesFor, takesBookings } from '@banquette/core/finder/found';
import { freeKinds } from '@banquette/core/finder/summaries';
import { fitKey, type IndexEntry } from '@banquette/core/finder/table-index';
import { weekdayOf } from '@banquette/core/shared/dates';
import { readEach, slots, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { nightSummary, readSlots, roomSummary, tableIndex } from './summaries';

const VENUES_A_PAGE = 12;

async function cheapestVenues({
  city,
  date,
  partySize,
  maxEachCents,
  after,
}: ParsedInput<'findTables'>): Promise<IndexEntry[]> {
  let entries = tableIndex()
    .where('city', '==', city)
    .where('fits', 'array-contains', fitKey(weekdayOf(date), partySize))
    .orderBy('lowestCents')
    .orderBy('__name__');
  // A cent a head to spare, since the price for each is rounded.
  if (maxEachCents !== null) entries = entries.where('lowestCents', '<', (maxEachCents + 1) * partySize);
  if (after) entries = entries.startAfter(after.lowestCents, after.id);
  return (await entries.limit(VENUES_A_PAGE).get()).docs.map((entry) => entry.data());
}

export const findTables: Handler<'findTables'> = async (wish, { now }) => {
  const { date } = wish;
  const entries = await cheapestVenues(wish);
  const [places, rooms, nights] = await Promise.all([
    readEach(entries.map(({ venueId }) => venues().doc(venueId))),
    readEach(entries.map(({ venueId }) => roomSummary(venueId))),
    readEach(entries.map(({ venueId }) => nightSummary(venueId, date))),
  ]);

  const candidates = places.flatMap((venue, index) => {
    const room = rooms[index];
    if (!venue || room?.floorplanVersion !== venue.floorplanVersion || !takesBookings(venue, date, now))
      return [];
    const given = (taken: Slot[]): FoundTable[] =>
      tablesFor(venue, freeKinds(room.kinds, taken, date, now), wish);
    return [{ venueId: venue.id, given, likely: given(nights[index]?.taken ?? []) }];
  });

  // A summary can be a minute old, so each table's own slot has the last word. Where one has gone meanwhile,
  // that venue's night is read afresh.
  const checked = await readEach(
    candidates.flatMap(({ venueId, likely }) =>
      likely.map(({ table }) => slots(venueId).doc(slotId(date, table.id))),
    ),
  );
  const gone = new Set(
    checked.filter((slot) => slotState(slot, now) !== 'available').map((slot) => slot?.tableId),
  );
  const found = await Promise.all(
    candidates.map(async ({ venueId, given, likely }) =>
      likely.some(({ table }) => gone.has(table.id)) ? given(await readSlots(venueId, date)) : likely,
    ),
  );

  const last = entries[VENUES_A_PAGE - 1];
  return { found: found.flat(), next: last ? { lowestCents: last.lowestCents, id: last.id } : null };
};
