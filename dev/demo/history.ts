import { countNight } from '@banquette/core/analytics/totals';
import type { Reservation } from '@banquette/core/booking/schema';
import { isLive, slotOf } from '@banquette/core/booking/states';
import { currentDate } from '@banquette/core/nights/night';
import { withRefunds } from '@banquette/core/payments/refunds';
import type { Refund } from '@banquette/core/payments/schema';
import { addDays } from '@banquette/core/shared/dates';
import { nightTotals } from '../../functions/src/analytics/nightTotals';
import { ticketsOn } from '../../functions/src/analytics/records';
import { slotRef } from '../../functions/src/booking/lifecycle';
import { payments, reservations } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { doorCodes } from '../../functions/src/kernel/doorCodes';
import { catchUpNights } from '../../functions/src/kernel/effects';
import { transact } from '../../functions/src/kernel/transact';
import type { Work } from '../../functions/src/kernel/work';
import { ordersOf } from '../../functions/src/orders/collections';
import { ledger } from '../functions/src/payments';
import type { DemoBooking } from './history-bookings';
import { bookingsOfNight } from './history-nights';
import type { DemoVenue } from './venues';

const NIGHTS_PAST = 8 * 7;
const NIGHTS_AHEAD = 7;

/** The processor's stand-in gets its record too, so that a seeded deposit can really be refunded. */
function writeDeposit(work: Work, reservation: Reservation): void {
  const { paymentId: id, depositCents: amountCents, currency, cancellation, createdAt } = reservation;
  if (!id) return;
  const providerRef = `pi_${id}`;
  const refunds: Refund[] = cancellation?.refundedCents
    ? [
        {
          id: '1',
          amountCents,
          cause: 'cancelled',
          status: 'succeeded',
          attempt: 0,
          createdAt: cancellation.at,
        },
      ]
    : [];

  work.set(ledger().doc(providerRef), {
    amountCents,
    currency,
    status: 'succeeded',
    methodToken: 'test_ok',
    refunds: refunds.map(() => ({ key: id, amountCents, status: 'succeeded' as const })),
  });
  work.set(payments().doc(id), {
    id,
    purpose: 'deposit',
    userId: reservation.hostId,
    reservationId: reservation.id,
    ticketId: null,
    venueId: reservation.venueId,
    venueName: reservation.venue.name,
    date: reservation.date,
    amountCents,
    currency,
    providerRef,
    attempt: 0,
    ...withRefunds({ amountCents }, refunds),
    dueAt: null,
    paidAt: createdAt,
    createdAt,
  });
}

function writeBooking(work: Work, { reservation, orders }: DemoBooking): void {
  const { id, venueId, checkinCode } = reservation;
  work.set(reservations().doc(id), reservation);
  work.set(doorCodes(venueId).doc(checkinCode), { kind: 'reservation', id });
  if (isLive(reservation.status)) work.set(slotRef(reservation), slotOf(reservation));
  for (const order of orders) work.set(ordersOf(id).doc(order.id), order);
  writeDeposit(work, reservation);
}

async function seedVenueHistory(context: Context, demo: DemoVenue): Promise<Reservation[]> {
  const venueId = demo.venue.id;
  const now = context.services.clock.now();
  const today = currentDate(demo.venue, now);
  const pastTickets = await ticketsOn({ venueId, from: addDays(today, -NIGHTS_PAST), to: today });
  const nights = Array.from({ length: NIGHTS_PAST + 1 + NIGHTS_AHEAD }, (_, index) => ({
    date: addDays(today, index - NIGHTS_PAST),
    bookings: bookingsOfNight(demo, index - NIGHTS_PAST, now),
  })).filter(({ bookings }) => bookings.length > 0);

  await transact(context, async (work) => {
    for (const { date, bookings } of nights) {
      for (const booking of bookings) writeBooking(work, booking);
      // Counting what is at hand is far quicker than having the server read every past night back.
      const totals = countNight(date, {
        reservations: bookings.map(({ reservation }) => reservation),
        orders: bookings.flatMap(({ orders }) => orders),
        tickets: pastTickets.filter((ticket) => ticket.date === date),
      });
      work.set(nightTotals(venueId).doc(date), { ...totals, revision: 0 });
      if (date >= today) work.emit({ kind: 'nightChanged', venueId, date });
    }
  });
  await catchUpNights(context, venueId);
  return nights.flatMap(({ bookings }) => bookings.map(({ reservation }) => reservation));
}

/** Eight weeks of bookings, tabs and payments, a busy night tonight, and the week ahead. */
export async function seedHistory(context: Context, venues: DemoVenue[]): Promise<Reservation[]> {
  return (await Promise.all(venues.map((demo) => seedVenueHistory(context, demo)))).flat();
}
