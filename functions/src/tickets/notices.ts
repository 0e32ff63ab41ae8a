import { formatCount, formatDateTime } from '@banquette/core/shared/format';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { Work } from '../kernel/work';
import { notify } from '../notifications/notify';

function when({ event, venue }: Ticket): string {
  return formatDateTime(event.startsAt, venue.timeZone);
}

function tellHolder(
  work: Work,
  ticket: Ticket,
  occasion: string,
  title: string,
  body: string,
): Promise<void> {
  const { id, userId } = ticket;
  const notice = { kind: 'ticket', key: `${id}:${occasion}`, title, body, path: `/ticket/${id}` } as const;
  return notify(work, userId ? [userId] : [], notice);
}

export function announcePaid(work: Work, ticket: Ticket): Promise<void> {
  const body = `${formatCount(ticket.qty, 'ticket')} at ${ticket.venue.name}, ${when(ticket)}.`;
  return tellHolder(work, ticket, 'paid', `You're going to ${ticket.event.title}`, body);
}

export function announceNewTime(work: Work, ticket: Ticket): Promise<void> {
  const body = `It now starts on ${when(ticket)}. Your code stays the same.`;
  return tellHolder(work, ticket, `moved-${work.now}`, `${ticket.event.title} has a new time`, body);
}

export function announceCalledOff(work: Work, ticket: Ticket): Promise<void> {
  const payer = ticket.transferred ? 'The person who bought your tickets is' : 'You are';
  const refund = ticket.totalCents > 0 ? ` ${payer} refunded in full.` : '';
  const body = `${ticket.venue.name} has called off the event on ${when(ticket)}.${refund}`;
  return tellHolder(work, ticket, 'called-off', `${ticket.event.title} is called off`, body);
}

/** The sender can no longer open the ticket, so this leads to Bookings. */
export function announceClaimed(
  work: Work,
  { id, code, userId, qty, event }: Ticket,
  claimer: { id: string; displayName: string },
): Promise<void> {
  return notify(work, userId ? [userId] : [], {
    kind: 'ticket',
    key: `${id}:claimed-${code}`,
    title: `${claimer.displayName} claimed your ${qty === 1 ? 'ticket' : 'tickets'}`,
    body: `Your old code for ${event.title} no longer works.`,
    path: '/bookings',
    aboutUserId: claimer.id,
  });
}
