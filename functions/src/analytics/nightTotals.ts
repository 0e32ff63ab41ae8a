import type { NightTotals } from '@banquette/core/analytics/schema';
import { countNight } from '@banquette/core/analytics/totals';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { transact } from '../kernel/transact';
import { ordersOn, reservationsOn, ticketsOn } from './records';

export const nightTotals = (venueId: string): CollectionReference<NightTotals & { revision: number }> =>
  collection(`venues/${venueId}/nightTotals`);

/**
 * Counts a night afresh from its documents, and locks none of them. The totals are read first and always change,
 * so a recount that another has overtaken starts again and never writes stale figures.
 */
export function recountNight({ venueId, date }: Facts['nightChanged'], context: Context): Promise<void> {
  const ref = nightTotals(venueId).doc(date);
  const night = { venueId, from: date, to: date };
  return transact(context, async (work) => {
    const [before] = await work.peek(ref);
    const [reservations, orders, tickets] = await Promise.all([
      reservationsOn(night),
      ordersOn(night),
      ticketsOn(night),
    ]);
    work.set(ref, {
      ...countNight(date, { reservations, orders, tickets }),
      revision: (before?.revision ?? 0) + 1,
    });
  });
}
