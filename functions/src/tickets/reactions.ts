import type { VenueEvent } from '@banquette/core/events/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import { copiedFromEvent } from '@banquette/core/tickets/ticket';
import { events, payments, tickets } from '../kernel/collections';
import type { Context } from '../kernel/context';
import { voidCode } from '../kernel/doorCodes';
import type { Facts } from '../kernel/facts';
import { forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { lastTicketHolds } from './holdTickets';
import { refund, release } from './lifecycle';
import { announceCalledOff, announceNewTime } from './notices';
import { withdraw } from './transfer';

const STANDING: Ticket['status'][] = ['held', 'paid', 'used'];

async function copyEvent(work: Work, ticket: Ticket, event: VenueEvent): Promise<void> {
  const { id, venueId, paymentId } = ticket;
  work.update(tickets().doc(id), copiedFromEvent(event));
  if (ticket.status === 'paid' && ticket.event.startsAt !== event.startsAt) {
    await announceNewTime(work, { ...ticket, ...copiedFromEvent(event) });
  }
  if (ticket.date === event.date) return;
  // The money moves to the new night with the event.
  for (const date of [ticket.date, event.date]) work.emit({ kind: 'nightChanged', venueId, date });
  if (paymentId && (await work.get(payments().doc(paymentId)))) {
    work.update(payments().doc(paymentId), { date: event.date });
  }
}

async function callOff(work: Work, ticket: Ticket): Promise<void> {
  if (ticket.status === 'held') return release(work, ticket);
  await refund(work, ticket, 'called-off');
  await announceCalledOff(work, ticket);
}

/** Gives every ticket its event's new details, or its money back when the event is gone. */
export function followEvent({ eventId }: Facts['eventChanged'], context: Context): Promise<void> {
  return forEachDoc(tickets().where('eventId', '==', eventId).where('status', 'in', STANDING), (doc) =>
    transact(context, async (work) => {
      const [ticket, event] = await work.getAll(doc.ref, events().doc(eventId));
      if (!ticket || !STANDING.includes(ticket.status)) return;
      await (event ? copyEvent(work, ticket, event) : callOff(work, ticket));
    }),
  );
}

/** Unused tickets are lost with the account. The sale stays on record, without the person. */
export async function forgetHolder({ userId }: Facts['accountDeleted'], context: Context): Promise<void> {
  await forEachDoc(tickets().where('userId', '==', userId), (doc) =>
    transact(context, async (work) => {
      const [ticket] = await work.peek(doc.ref);
      if (ticket?.userId !== userId) return;
      await release(work, ticket);
      await withdraw(work, ticket);
      voidCode(work, ticket.venueId, ticket.code);
      work.update(doc.ref, { userId: null, holderName: '' });
    }),
  );
  await lastTicketHolds().doc(userId).delete();
}
