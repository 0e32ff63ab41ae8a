import type { Reservation } from '@banquette/core/booking/schema';
import type { Payment } from '@banquette/core/payments/schema';
import { HOUR } from '@banquette/core/shared/dates';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  aBooking,
  aVenue,
  NIGHT,
  outcomesOf,
  readDoc,
  setClock,
  START,
  sweep,
  type Booking,
} from '../support';
import { aMenuItem, DOORS_OPEN, readOrders } from '../support/tabs';

const TABLES = 5;
const anyStep = fc.record({
  action: fc.constantFrom(
    'admit',
    'admit',
    'order',
    'order',
    'order',
    'void',
    'comp',
    'refund',
    'cancel',
    'look',
  ),
  // Nothing happens at the last table, whose party becomes a no-show.
  table: fc.noBias(fc.nat(TABLES - 2)),
  count: fc.integer({ min: 1, max: 3 }),
});

/** Works from items and payments, with none of core's sums and none of the reservation's running figures. */
async function recount(bookings: Booking[]) {
  const totals = {
    bookings: 0,
    covers: 0,
    metMinimum: 0,
    noShows: 0,
    ordersCents: 0,
    shortfallCents: 0,
    forfeitedCents: 0,
  };
  for (const { id, paymentId, minSpendCents } of bookings) {
    const { status, arrivedCount } = await readDoc<Reservation>(`reservations/${id}`);
    const { amountCents, refundedCents } = await readDoc<Payment>(`payments/${paymentId}`);
    let spent = 0;
    for (const { items, adjustments } of await readOrders(id)) {
      spent += items[0]!.priceCents * adjustments.reduce((left, { qty }) => left - qty, items[0]!.qty);
    }

    totals.ordersCents += spent;
    if (status !== 'cancelled') totals.bookings += 1;
    if (status === 'no_show') totals.noShows += 1;
    if (status === 'no_show' || status === 'cancelled') totals.forfeitedCents += amountCents - refundedCents;
    if (status === 'checked_in' || status === 'completed') {
      totals.covers += arrivedCount;
      if (spent >= minSpendCents) totals.metMinimum += 1;
      else totals.shortfallCents += minSpendCents - spent;
    }
  }
  return totals;
}

it('keeps night totals equal to a recount of the raw documents, whatever happens in the night', async () => {
  const counted = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), async (steps) => {
      await setClock(START);
      const venue = await aVenue({ tables: TABLES, servicePercent: 20 });
      const { id: venueId, admin } = venue;
      const { id: menuItemId } = await aMenuItem(venue, 'Vodka', 19_999);
      const bookings = await Promise.all(venue.tables.map((table) => aBooking(venue, { table })));
      await setClock(DOORS_OPEN);

      for (const { action, table, count } of steps) {
        const { id: reservationId, checkinCode, host } = bookings[table]!;
        const adjust = async (kind: 'void' | 'comp') => {
          const orderId = (await readOrders(reservationId)).at(-1)?.id ?? 'none';
          return admin.call('adjustOrder', {
            reservationId,
            orderId,
            menuItemId,
            kind,
            qty: 1,
            reason: 'Spilled',
          });
        };
        const actions = {
          admit: () => admin.call('checkIn', { venueId, code: checkinCode, count }),
          order: () => admin.call('placeOrder', { reservationId, items: [{ menuItemId, qty: count }] }),
          void: () => adjust('void'),
          comp: () => adjust('comp'),
          refund: () =>
            admin.call('refundDeposit', { reservationId, amountCents: count * 1_111, reason: 'Goodwill' }),
          cancel: () => host.call('cancelReservation', { reservationId }),
          look: async () => {
            const { now } = await admin.call('getAnalytics', { venueId, from: NIGHT, to: NIGHT });
            expect(now).toMatchObject(await recount(bookings));
          },
        };
        // A named refusal is part of a night. Anything else fails the test.
        await outcomesOf([actions[action]()]);
      }

      await setClock(Date.parse(DOORS_OPEN) + 6 * HOUR);
      await sweep();
      const expected = await recount(bookings);
      expect(await readDoc(`venues/${venueId}/nightTotals/${NIGHT}`)).toMatchObject(expected);
      for (const [figure, value] of Object.entries(expected)) if (value > 0) counted.add(figure);
    }),
    { seed: 16, numRuns: 3, endOnFailure: true },
  );
  expect([...counted].sort(), 'figures that some night made more than zero').toEqual(
    Object.keys(await recount([])).sort(),
  );
});
