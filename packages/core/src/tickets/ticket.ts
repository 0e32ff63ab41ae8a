import { HOLD_MS, isLiveHold } from '../booking/states';
import { hasEnded } from '../events/draft';
import type { VenueEvent } from '../events/schema';
import type { Ticket, Transfer } from './schema';

export function copiedFromEvent(event: VenueEvent): Pick<Ticket, 'event' | 'date'> {
  const { title, startsAt, endsAt, flyerUrl, date } = event;
  return { event: { title, startsAt, endsAt, flyerUrl }, date };
}

/** A new hold at the price of this moment. */
export function draftTicket(
  event: VenueEvent,
  order: Pick<Ticket, 'id' | 'userId' | 'holderName' | 'qty' | 'code'>,
  now: number,
): Ticket & { holdExpiresAt: number } {
  return {
    ...order,
    ...copiedFromEvent(event),
    eventId: event.id,
    venueId: event.venueId,
    venue: event.venue,
    totalCents: (event.ticketPriceCents ?? 0) * order.qty,
    currency: event.currency,
    status: 'held',
    paymentId: null,
    arrivedCount: 0,
    checkedInAt: null,
    checkedInBy: null,
    refundCause: null,
    offered: false,
    transferred: false,
    holdExpiresAt: now + HOLD_MS,
    createdAt: now,
  };
}

/** The status at an instant, whether or not the sweep has written it yet. */
export function ticketStatusAt(ticket: Ticket, now: number): Ticket['status'] {
  return ticket.status === 'held' && !isLiveHold(ticket, now) ? 'released' : ticket.status;
}

/** Only such a ticket can be passed on or given back. */
export function isUnused(ticket: Ticket, now: number): boolean {
  return ticket.status === 'paid' && ticket.arrivedCount === 0 && !hasEnded(ticket.event, now);
}

export const TRANSFER_STATES = ['open', 'yours', 'claimed', 'withdrawn', 'spent'] as const;
type TransferState = (typeof TRANSFER_STATES)[number];

export const TRANSFER_REFUSALS = {
  claimed: 'transfer-claimed',
  withdrawn: 'transfer-withdrawn',
  spent: 'ticket-spent',
} as const;

/** What a transfer link means for the person who opens it. */
export function transferState(
  transfer: Transfer,
  ticket: Ticket,
  userId: string | null,
  now: number,
): TransferState {
  if (userId !== null && ticket.userId === userId) return 'yours';
  if (transfer.status !== 'open') return transfer.status;
  return isUnused(ticket, now) ? 'open' : 'spent';
}
