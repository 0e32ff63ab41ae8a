import type { Reservation } from '../booking/schema';
import type { Payment, Refund } from '../payments/schema';
import { formatCount, formatDate, formatTime } from '../shared/format';
import { formatMoney } from '../shared/money';
import type { Notification } from './schema';

export type Wording = Pick<Notification, 'kind' | 'title' | 'body' | 'path'>;

export function confirmedWording({ id, venue, tableName, partySize, date, arriveAt }: Reservation): Wording {
  return {
    kind: 'confirmed',
    title: `Your table at ${venue.name} is booked`,
    body: `Table ${tableName} for ${formatCount(partySize, 'guest')} on the night of ${formatDate(date)}. Arrive at ${formatTime(arriveAt, venue.timeZone)}.`,
    path: `/reservation/${id}`,
  };
}

export function movedWording({ id, venue, tableName, date }: Reservation): Wording {
  return {
    kind: 'changed',
    title: `${venue.name} moved you to table ${tableName}`,
    body: `Your minimum spend and your door code for ${formatDate(date)} stay the same.`,
    path: `/reservation/${id}`,
  };
}

export function cancelledWording({ id, venue, tableName, date, cancellation }: Reservation): Wording {
  const by = cancellation?.cause === 'venue' ? 'the venue' : 'the host';
  const why = cancellation?.reason ? ` Reason: ${cancellation.reason}` : '';
  return {
    kind: 'cancelled',
    title: `Your table at ${venue.name} is cancelled`,
    body: `Table ${tableName} on ${formatDate(date)} was cancelled by ${by}.${why}`,
    path: `/reservation/${id}`,
  };
}

/** Why money came back, as the payer reads it. */
export const REFUND_CAUSES: Record<Refund['cause'], string> = {
  cancelled: 'Cancelled',
  venue: 'Returned by the venue',
  late: 'Paid after the hold had ended',
  share: 'A friend chipped in',
};

export function refundWording(
  { venueName, date, currency }: Payment,
  { amountCents, cause }: Refund,
): Wording {
  return {
    kind: 'refund',
    title: `${formatMoney(amountCents, currency)} is on its way back to you`,
    body: `${REFUND_CAUSES[cause]}: ${venueName}, ${formatDate(date)}.`,
    path: '/account/payments',
  };
}
