// Where a ticket is paid for, released or refunded, so that its event's stock is always in step.
import { isLiveHold } from '@banquette/core/booking/states';
import { hasEnded } from '@banquette/core/events/draft';
import type { Ticket } from '@banquette/core/tickets/schema';
import { holdsTicket, withoutHold } from '@banquette/core/tickets/stock';
import { copiedFromEvent } from '@banquette/core/tickets/ticket';
import { events, tickets, venues } from '../kernel/collections';
import type { Payable } from '../kernel/context';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';
import { promiseRefund } from '../payments/refunds';
import { announcePaid } from './notices';
import { countSold, stockRef } from './stock';

/** A ticket, for its holder alone. */
export async function heldBy(work: Work, ticketId: string, userId: string): Promise<Ticket> {
  const [ticket] = await work.peek(tickets().doc(ticketId));
  return ticket?.userId === userId ? ticket : refuse('not-found');
}

export const ticketsPayable: Payable = async (work, ticketId, userId) => {
  const ref = tickets().doc(ticketId);
  const ticket = await work.get(ref);
  if (ticket?.userId !== userId) return 'not-found';
  const { eventId, venueId } = ticket;
  const [event, stock, venue] = await work.peek(
    events().doc(eventId),
    stockRef(eventId),
    venues().doc(venueId),
  );
  if (!event || !stock) return 'event-called-off';
  if (!isLiveHold(ticket, work.now) || !holdsTicket(stock, ticketId)) return 'hold-expired';
  if (venue?.status !== 'published') return 'venue-unavailable';
  if (hasEnded(event, work.now)) return 'sales-ended';

  return {
    amountCents: ticket.totalCents,
    currency: ticket.currency,
    venueId,
    venueName: ticket.venue.name,
    date: event.date,
    onStart: (payment) => work.update(ref, { paymentId: payment.id }),
    onPaid: async () => {
      work.update(ref, { ...copiedFromEvent(event), status: 'paid', holdExpiresAt: null });
      await countSold(work, withoutHold(stock, ticketId, work.now), ticket.qty);
      work.emit({ kind: 'nightChanged', venueId, date: event.date });
      await announcePaid(work, await work.need(ref));
    },
  };
};

/** Ends a hold. A ticket in any other state is left alone. */
export async function release(work: Work, { id, eventId, status, paymentId }: Ticket): Promise<void> {
  if (status !== 'held') return;
  work.update(tickets().doc(id), { status: 'released', holdExpiresAt: null });
  const [stock] = await work.peek(stockRef(eventId));
  if (stock && holdsTicket(stock, id)) work.set(stockRef(eventId), withoutHold(stock, id, work.now));
  if (paymentId) work.emit({ kind: 'paymentAbandoned', paymentId });
}

/** Refunds a paid ticket in full, to whoever paid for it. */
export async function refund(
  work: Work,
  ticket: Ticket,
  refundCause: NonNullable<Ticket['refundCause']>,
): Promise<void> {
  const { id, eventId, venueId, date, paymentId, totalCents } = ticket;
  work.update(tickets().doc(id), { status: 'refunded', refundCause });
  const [stock] = await work.peek(stockRef(eventId));
  if (stock) await countSold(work, stock, -ticket.qty);
  const cause = refundCause === 'returned' ? 'cancelled' : 'venue';
  if (paymentId) await promiseRefund(work, paymentId, totalCents, cause);
  work.emit({ kind: 'nightChanged', venueId, date });
}
