import { hasEnded } from '../events/draft';
import type { VenueEvent } from '../events/schema';
import { sumOf } from '../shared/money';
import type { Stock } from './schema';

export function newStock({ id, ticketCap }: Pick<VenueEvent, 'id' | 'ticketCap'>): Stock {
  return { id, cap: ticketCap, sold: 0, holds: [] };
}

/** An expired hold is back in stock at once, whether or not it has been swept. */
export function liveHolds({ holds }: Stock, now: number): Stock['holds'] {
  return holds.filter(({ expiresAt }) => now < expiresAt);
}

/** Sold, or being paid for. */
export function ticketsTaken(stock: Stock, now: number): number {
  return stock.sold + sumOf(liveHolds(stock, now), ({ qty }) => qty);
}

export function ticketsLeft(stock: Stock, now: number): number {
  return Math.max(0, (stock.cap ?? Infinity) - ticketsTaken(stock, now));
}

export function isSoldOut({ cap, sold }: Stock): boolean {
  return cap !== null && sold >= cap;
}

export function holdsTicket({ holds }: Stock, ticketId: string): boolean {
  return holds.some((hold) => hold.ticketId === ticketId);
}

/** The stock without one hold, and without any that has expired. */
export function withoutHold(stock: Stock, ticketId: string | undefined, now: number): Stock {
  return { ...stock, holds: liveHolds(stock, now).filter((hold) => hold.ticketId !== ticketId) };
}

/** Why an event sells no tickets, its stock aside. */
export function saleProblem(
  event: VenueEvent,
  now: number,
): 'venue-unavailable' | 'sales-ended' | 'no-tickets' | null {
  if (!event.published) return 'venue-unavailable';
  if (hasEnded(event, now)) return 'sales-ended';
  return event.ticketPriceCents === null ? 'no-tickets' : null;
}
