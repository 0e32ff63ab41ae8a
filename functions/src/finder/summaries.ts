import type { Slot } from '@banquette/core/booking/schema';
import { kindsOf, type NightSummary, type RoomSummary } from '@banquette/core/finder/summaries';
import { entryId, indexEntries, type IndexEntry } from '@banquette/core/finder/table-index';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { collection, slots, tables, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { transact } from '../kernel/transact';

export const tableIndex = (): CollectionReference<IndexEntry> => collection('tableIndex');

export const roomSummary = (venueId: string): DocumentReference<RoomSummary> =>
  collection<RoomSummary>(`venues/${venueId}/summaries`).doc('room');

export const nightSummary = (venueId: string, date: string): DocumentReference<NightSummary> =>
  collection<NightSummary>(`venues/${venueId}/summaries`).doc(date);

/** At most one for each table of the venue. */
export async function readSlots(venueId: string, date: string): Promise<Slot[]> {
  return (await slots(venueId).where('date', '==', date).get()).docs.map((slot) => slot.data());
}

// Neither recount locks what it counts, so no booking waits for one. Each looks at its summary first and
// writes only if that is unchanged, so a slow recount cannot overwrite a newer one.

export function recountNight({ venueId, date }: Facts['nightChanged'], context: Context): Promise<void> {
  return transact(context, async (work) => {
    await work.peek(nightSummary(venueId, date));
    work.set(nightSummary(venueId, date), { taken: await readSlots(venueId, date), countedAt: work.now });
  });
}

export function recountRoom({ venueId }: Facts['venueChanged'], context: Context): Promise<void> {
  return transact(context, async (work) => {
    const [before] = await work.peek(roomSummary(venueId));
    const [venue] = await work.peek(venues().doc(venueId));
    if (!venue) return;
    const onSale = venue.status === 'published' ? (await tables(venueId).get()).docs : [];
    const kinds = kindsOf(onSale.map((table) => table.data()));
    const entries = indexEntries(venue, kinds);

    for (const entry of entries) work.set(tableIndex().doc(entry.id), entry);
    for (let index = entries.length; index < (before?.indexed ?? 0); index++) {
      work.delete(tableIndex().doc(entryId(venueId, index)));
    }
    const { floorplanVersion } = venue;
    work.set(roomSummary(venueId), { kinds, floorplanVersion, indexed: entries.length, countedAt: work.now });
  });
}
