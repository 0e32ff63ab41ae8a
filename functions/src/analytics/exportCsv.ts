import { addDays, daysBetween } from '@banquette/core/shared/dates';
import type { Handler } from '../kernel/feature';
import { ordersOn, reservationsOn } from './records';

const NIGHTS_A_READ = 7;
/** A part ends once it is this long, which keeps any range inside the size limit of an answer. */
const PART_CHARACTERS = 1_000_000;

export const exportCsv: Handler<'exportCsv'> = async ({ venueId, kind, from, to, withHeader }) => {
  // No other call needs the CSV writer.
  const { bookingsSheet, ordersSheet } = await import('@banquette/core/analytics/sheets');
  let csv = '';
  let next = from;
  while (next <= to && csv.length < PART_CHARACTERS) {
    const nights = {
      venueId,
      from: next,
      to: addDays(next, Math.min(NIGHTS_A_READ - 1, daysBetween(next, to))),
    };
    const reservations = await reservationsOn(nights);
    const startsFile = withHeader && next === from;
    if (kind === 'bookings') csv += bookingsSheet(reservations, startsFile);
    else csv += ordersSheet(await ordersOn(nights), reservations, startsFile);
    next = addDays(nights.to, 1);
  }
  return { csv, next: next <= to ? next : null };
};
