import { venueIdOf } from '@banquette/core/contract/fields';
import { isUnused, ticketStatusAt } from '@banquette/core/tickets/ticket';
import { tickets, venues } from '../kernel/collections';
import type { Handler, SweepStep } from '../kernel/feature';
import { forEachDoc } from '../kernel/pages';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { heldBy, refund, release } from './lifecycle';

export const releaseTickets: Handler<'releaseTickets'> = ({ ticketId }, call) =>
  transact(call, async (work) => {
    await release(work, await heldBy(work, ticketId, call.userId));
    return {};
  });

export const returnTickets: Handler<'returnTickets'> = ({ ticketId }, call) =>
  transact(call, async (work) => {
    // The ticket is locked, so that a repeat waits for the first refund and then sees it.
    const [venue] = await work.getAll(venues().doc(venueIdOf(ticketId)), tickets().doc(ticketId));
    const ticket = await heldBy(work, ticketId, call.userId);
    if (ticket.status !== 'refunded') {
      if (!isUnused(ticket, work.now)) refuse('ticket-spent');
      if (venue?.status === 'published') refuse('tickets-final');
      await refund(work, ticket, 'returned');
    }
    return { refundedCents: ticket.totalCents };
  });

export const sweepTicketHolds: SweepStep = (context, now) =>
  forEachDoc(tickets().where('holdExpiresAt', '<=', now).orderBy('holdExpiresAt'), (doc) =>
    transact(context, async (work) => {
      const [ticket] = await work.peek(doc.ref);
      if (ticket && ticketStatusAt(ticket, work.now) === 'released') await release(work, ticket);
    }),
  );
