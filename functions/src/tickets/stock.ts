import { venueIdOf } from '@banquette/core/contract/fields';
import type { Stock } from '@banquette/core/tickets/schema';
import { isSoldOut, stockAt } from '@banquette/core/tickets/stock';
import type { DocumentReference } from 'firebase-admin/firestore';
import { collection, events } from '../kernel/collections';
import type { Work } from '../kernel/work';

/** Always read with `peek`: a crowd of buyers would time out queueing for a lock on it. */
export function stockRef(eventId: string): DocumentReference<Stock> {
  return collection<Stock>(`venues/${venueIdOf(eventId)}/ticketStock`).doc(eventId);
}

/** Adds to what is sold, or takes from it, and tells the event when that sells it out or reopens it. */
export async function countSold(work: Work, stock: Stock, qty: number): Promise<void> {
  const after = { ...stockAt(stock, work.now), sold: stock.sold + qty };
  work.set(stockRef(stock.id), after);
  if (isSoldOut(after) === isSoldOut(stock)) return;
  const ref = events().doc(stock.id);
  const [event] = await work.peek(ref);
  if (event) work.update(ref, { soldOut: isSoldOut(after) });
}
