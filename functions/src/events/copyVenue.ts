import { isDeepStrictEqual } from 'node:util';
import { copiedFromVenue } from '@banquette/core/events/draft';
import type { VenueEvent } from '@banquette/core/events/schema';
import type { Query } from 'firebase-admin/firestore';
import { events, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { callOff } from './deleteEvent';

function upcomingAt(venueId: string, { services }: Context): Query<VenueEvent> {
  return events()
    .where('venueId', '==', venueId)
    .where('endsAt', '>', services.clock.now())
    .orderBy('endsAt');
}

/** Brings what events copy from their venue up to date. Past events follow only when it is hidden or shown. */
export async function copyVenue({ venueId }: Facts['venueChanged'], context: Context): Promise<void> {
  const venueRef = venues().doc(venueId);
  const seen = (await venueRef.get()).data();
  if (!seen) return;
  const wronglyShown = events()
    .where('venueId', '==', venueId)
    .where('published', '==', seen.status !== 'published');

  for (const query of [wronglyShown, upcomingAt(venueId, context)]) {
    await forEachDoc(query, async (doc) => {
      const stored = doc.data();
      if (isDeepStrictEqual(stored, { ...stored, ...copiedFromVenue(seen, stored) })) return;
      await transact(context, async (work) => {
        // Read again under a lock: the venue may have changed a second time.
        const [venue, event] = await work.getAll(venueRef, doc.ref);
        if (venue && event) work.update(doc.ref, copiedFromVenue(venue, event));
      });
    });
  }
}

export async function closeEvents(fact: Facts['venueClosed'], context: Context): Promise<void> {
  await copyVenue(fact, context);
  await forEachDoc(upcomingAt(fact.venueId, context), (doc) =>
    transact(context, (work) => callOff(work, doc.id, null)),
  );
}
