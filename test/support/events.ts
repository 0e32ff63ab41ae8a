import type { CallInput } from '@banquette/core/contract';
import type { Ticket } from '@banquette/core/tickets/schema';
import { readDoc } from './admin';
import { pay } from './bookings';
import { NIGHT } from './clock';
import { aPerson, type Person } from './people';
import type { TestVenue } from './venues';

/** An event on NIGHT with tickets at 35.00. What it gives saves the same event again. */
export async function anEvent(venue: TestVenue, options: Partial<CallInput<'saveEvent'>> = {}) {
  const input = {
    venueId: venue.id,
    title: 'Slow Burn',
    date: NIGHT,
    startTime: '22:00',
    endTime: '04:00',
    ticketPriceCents: 3500,
    ...options,
  };
  return { ...input, ...(await venue.admin.call('saveEvent', input)) };
}

export const readTicket = (id: string) => readDoc<Ticket>(`tickets/${id}`);

/** Tickets that have been paid for. */
export async function someTickets({ eventId }: { eventId: string }, qty = 2, buyer?: Person) {
  const holder = buyer ?? (await aPerson());
  const { ticketId } = await holder.call('holdTickets', { eventId, qty });
  await pay(holder, { ticketId });
  return { ...(await readTicket(ticketId)), holder };
}
