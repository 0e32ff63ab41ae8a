import { hasEnded } from '../events/draft';
import type { VenueEvent } from '../events/schema';
import { sumOf } from '../shared/money';
import type { Stock } from './schema';

export function newStock({ id, ticketCap }: Pick<VenueEvent, 'id' | 'ticketCap'>): Stock {
  return { id, cap: ticketCap, sold: 0, holds: [] };
}

/** Buyers add their holds without taking turns, so one can land when too few are left. It never counts. */
function grantedHolds({ cap, sold, holds }: Stock): Stock['holds'] {
  let room = (cap ?? Infinity) - sold;
  return holds.filter(({ qty }) => {
    if (qty > room) return false;
    room -= qty;
    return true;
  });
}

/**
 * Only the holds that count now. An expired one is back in stock at once, whether or not it has been swept.
 * Every rewrite starts from this, or the room that it makes would go to a hold that was refused.
 */
export function stockAt(stock: Stock, now: number): Stock {
  return { ...stock, holds: grantedHolds(stock).filter(({ expiresAt }) => now < expiresAt) };
}

/** Sold, or being paid for. */
export function ticketsTaken(stock: Stock, now: number): number {
  return stock.sold + sumOf(stockAt(stock, now).holds, ({ qty }) => qty);
}

export function ticketsLeft(stock: Stock, now: number): number {
  return Math.max(0, (stock.cap ?? Infinity) - ticketsTaken(stock, now));
}

export function isSoldOut({ cap, sold }: Stock): boolean {
  return cap !== null && sold >= cap;
}

export function holdsTicket(stock: Stock, ticketId: string): boolean {
  return grantedHolds(stock).some((hold) => hold.ticketId === ticketId);
}

export function withHold(stock: Stock, hold: Stock['holds'][number]): Stock {
  return { ...stock, holds: [...stock.holds, hold] };
}

export function withoutHold(stock: Stock, ticketId: string | undefined, now: number): Stock {
  return { ...stock, holds: stockAt(stock, now).holds.filter((hold) => hold.ticketId !== ticketId) };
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
