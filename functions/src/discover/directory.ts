import {
  blankPageFor,
  listingOf,
  listingsIn,
  pageIdOf,
  withListings,
  type DirectoryPage,
} from '@banquette/core/discover/directory';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { transact } from '../kernel/transact';

const directory = (): CollectionReference<DirectoryPage> => collection('directory');

/** Lists a published venue on the page of its cell, and takes it off every other. */
export function relistVenue({ venueId }: Facts['venueChanged'], context: Context): Promise<void> {
  return transact(context, async (work) => {
    // Locked, so that a slow reaction cannot list what a later one has taken off.
    const venue = await work.get(venues().doc(venueId));
    const listed = venue?.status === 'published' ? venue : null;
    const { docs: holders } = await directory().where('venueIds', 'array-contains', venueId).select().get();

    for (const id of new Set([...holders.map((page) => page.id), ...(listed ? [pageIdOf(listed)] : [])])) {
      const ref = directory().doc(id);
      const here = listed && pageIdOf(listed) === id ? listed : null;
      const page = (await work.peek(ref))[0] ?? (here && blankPageFor(here));
      if (!page) continue;
      const others = listingsIn([page]).filter((listing) => listing.id !== venueId);
      const next = withListings(page, here ? [...others, listingOf(here)] : others);
      if (next.venueIds.length === 0) work.delete(ref);
      // Every open Discover follows this document, and most changes to a venue are not in it.
      else if (next.listings !== page.listings) work.set(ref, next);
    }
  });
}
