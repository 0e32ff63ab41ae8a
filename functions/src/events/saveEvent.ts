import { isDeepStrictEqual } from 'node:util';
import { draftEvent, hasEnded } from '@banquette/core/events/draft';
import type { VenueEvent } from '@banquette/core/events/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { isSoldOut, newStock, stockAt, ticketsTaken } from '@banquette/core/tickets/stock';
import { copiedFromEvent } from '@banquette/core/tickets/ticket';
import { audit } from '../audit/record';
import { events, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { stockRef } from '../tickets/stock';

async function unfeatureOthers(work: Work, { id, venueId }: VenueEvent): Promise<void> {
  const featured = events().where('venueId', '==', venueId).where('featured', '==', true).limit(10);
  for (const other of await work.list(featured)) {
    if (other.id !== id) work.update(events().doc(other.id), { featured: false });
  }
}

function priceChange({ title, ticketPriceCents, currency }: VenueEvent): string {
  if (ticketPriceCents === null) return `Stopped selling tickets for ${title}`;
  return `Set tickets for ${title} at ${formatMoneyExact(ticketPriceCents, currency)}`;
}

export const saveEvent: Handler<'saveEvent'> = ({ venueId, eventId, requestId, ...input }, call) => {
  const ref = events().doc(eventId ?? `${venueId}_${requestedId(call.userId, requestId)}`);

  return transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    const [before, stocked] = await work.peek(ref, stockRef(ref.id));
    if (before && !eventId) return { eventId: ref.id };
    if (eventId && !before) refuse('not-found');
    if (venue.status === 'closed') refuse('venue-unavailable');

    const event = draftEvent(ref.id, venue, input, before?.createdAt ?? work.now);
    const stock = { ...stockAt(stocked ?? newStock(event), work.now), cap: event.ticketCap };
    const taken = ticketsTaken(stock, work.now);
    if (before && hasEnded(before, work.now) && stock.sold > 0) refuse('event-on-record');
    if (hasEnded(event, work.now)) refuse('event-in-past', { field: 'date' });
    if (taken > (stock.cap ?? Infinity)) {
      const message = `The cap cannot go below the ${taken} already sold or being paid for.`;
      refuse('cap-below-sold', { field: 'ticketCap', message });
    }

    if (event.featured) await unfeatureOthers(work, event);
    work.set(ref, { ...event, soldOut: isSoldOut(stock) });
    // Written with the event, so that a sale racing a lower cap is measured against it.
    work.set(stockRef(ref.id), stock);

    if (before && !isDeepStrictEqual(copiedFromEvent(before), copiedFromEvent(event))) {
      work.emit({ kind: 'eventChanged', eventId: ref.id });
    }
    if (event.ticketPriceCents !== (before?.ticketPriceCents ?? null)) {
      audit(work, venueId, { actorId: call.userId, topic: 'prices', what: priceChange(event) });
    }
    return { eventId: ref.id };
  });
};
