import type { Reservation } from '@banquette/core/booking/schema';
import { isLive, LIVE_STATUSES, statusAt } from '@banquette/core/booking/states';
import { MAX_DISPLACED, type RefundConsent } from '@banquette/core/floorplan/calls';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatDate } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { Query } from 'firebase-admin/firestore';
import { audit } from '../audit/record';
import { cancelAndRefund } from '../booking/deposit';
import { reservations } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';

/** Firestore allows 30 alternatives in a query, and each table takes one for every live status. */
const TABLES_A_QUERY = 10;
/** More than those tables can have in the longest booking window. */
const MOST_LIVE = 4000;

/** The query is part of the transaction, so a hold that arrives meanwhile is either seen here or comes after. */
async function live(work: Work, query: Query<Reservation>): Promise<Reservation[]> {
  const found = await work.list(query.where('status', 'in', LIVE_STATUSES).limit(MOST_LIVE));
  return found.filter((reservation) => isLive(statusAt(reservation, work.now)));
}

export function bookingsOn(work: Work, venueId: string, date: string): Promise<Reservation[]> {
  return live(work, reservations().where('venueId', '==', venueId).where('date', '==', date));
}

export async function bookingsAt(work: Work, tableIds: string[]): Promise<Reservation[]> {
  const found: Reservation[] = [];
  for (let from = 0; from < tableIds.length; from += TABLES_A_QUERY) {
    const some = tableIds.slice(from, from + TABLES_A_QUERY);
    found.push(...(await live(work, reservations().where('tableId', 'in', some))));
  }
  return found;
}

/**
 * Cancels the bookings that a manager's change leaves without a table, and refunds them in full. It refuses
 * unless the manager has agreed to each one. A seated party can only be moved.
 */
export async function displace(
  work: Work,
  bookings: Reservation[],
  { actorId, refund }: { actorId: string; refund: RefundConsent | undefined },
): Promise<void> {
  if (bookings.length === 0) return;
  if (bookings.length > MAX_DISPLACED) refuse('too-many-bookings');
  const agreed = ({ id, status }: Reservation): boolean =>
    status !== 'checked_in' && !!refund?.reservationIds.includes(id);
  if (!refund || !bookings.every(agreed)) {
    refuse('has-bookings', { reservationIds: bookings.map(({ id }) => id) });
  }

  for (const booking of bookings) {
    await cancelAndRefund(work, booking, { cause: 'venue', reason: refund.reason });
    const amount = formatMoney(booking.depositHeldCents, booking.currency);
    audit(work, booking.venueId, {
      actorId,
      topic: 'money',
      what: `Cancelled the booking of ${tableTitle(booking.tableName)} on ${formatDate(booking.date)} and refunded ${amount}`,
      why: refund.reason,
    });
  }
}
