// Worked out from the raw documents, without core's own counting code.
import { getFirestore } from 'firebase-admin/firestore';
import { expect } from 'vitest';

const sum = (rows, amount) => rows.reduce((total, row) => total + amount(row), 0);

async function all(name: string) {
  const { docs } = await getFirestore().collectionGroup(name).get();
  return docs.map((doc) => ({ id: doc.id, parentId: doc.ref.parent.parent?.id, ...doc.data() }));
}

const isSold = ({ status }) => status === 'paid' || status === 'used';
const isSeated = ({ status }) => status === 'checked_in' || status === 'completed';

/** What holds between any two commits. `promised` has the tickets whose buyers were told that they hold them. */
export async function checkAlways(now: number, promised: Set<string>) {
  const [reservations, slots, tickets, events, stocks, guests, roles] = await Promise.all(
    ['reservations', 'slots', 'tickets', 'events', 'ticketStock', 'guests', 'roles'].map(all),
  );

  const live = reservations.filter(({ status }) => ['held', 'confirmed', 'checked_in'].includes(status));
  const place = ({ date, tableId }) => `${date} ${tableId}`;
  expect(new Set(live.map(place)).size, 'a table has two live bookings').toBe(live.length);
  expect(
    slots
      .filter(({ state }) => state !== 'closed')
      .map((slot) => `${place(slot)} ${slot.claim} ${slot.state}`)
      .sort(),
    'slots match reservations',
  ).toEqual(
    live.map((each) => `${place(each)} ${each.claim} ${each.status === 'held' ? 'held' : 'booked'}`).sort(),
  );

  for (const event of events) {
    const orders = tickets.filter(({ eventId }) => eventId === event.id);
    const sold = sum(orders.filter(isSold), ({ qty }) => qty);
    const stock = stocks.find(({ id }) => id === event.id);
    const held = sum(
      stock.holds.filter(({ ticketId, expiresAt }) => promised.has(ticketId) && expiresAt > now),
      ({ qty }) => qty,
    );
    expect(stock.sold, 'the stock counts what is sold').toBe(sold);
    expect(sold + held, 'an event is oversold').toBeLessThanOrEqual(event.ticketCap);
  }

  for (const { id, hostId, partyIds, partySize, arrivedCount } of reservations) {
    const joined = guests.filter((guest) => guest.reservationId === id && guest.rsvp === 'joined');
    expect(Math.max(1 + joined.length, arrivedCount), 'a party is over its size').toBeLessThanOrEqual(
      partySize,
    );
    expect(partyIds.filter((userId) => userId !== hostId).sort()).toEqual(
      joined.map(({ userId }) => userId).sort(),
    );
  }

  for (const { id } of await all('venues')) {
    expect(
      roles.some(({ venueId, role }) => venueId === id && role === 'admin'),
      'a venue has an admin',
    ).toBe(true);
  }
}

async function checkMoney() {
  const [ledger, payments, reservations, tickets, goodwill] = await Promise.all(
    ['devLedger', 'payments', 'reservations', 'tickets', 'refundRequests'].map(all),
  );
  const charges = ledger.filter(({ status }) => status === 'succeeded');
  const paid = payments.filter(({ paidAt }) => paidAt !== null);
  const refunded = (charge) =>
    sum(charge.refunds, (refund) => (refund.status === 'succeeded' ? refund.amountCents : 0));
  expect(
    paid
      .map(
        (each) =>
          `${each.providerRef} ${each.amountCents} less ${each.refundedCents}, ${each.refundingCents} to go`,
      )
      .sort(),
    "every charge in the provider's ledger matches one payment",
  ).toEqual(charges.map((each) => `${each.id} ${each.amountCents} less ${refunded(each)}, 0 to go`).sort());

  const kept = (field, id) =>
    sum(
      paid.filter((each) => each[field] === id),
      (each) => each.amountCents - each.refundedCents,
    );
  for (const { id, paymentId, confirmedAt, depositCents, depositHeldCents, cancellation } of reservations) {
    const givenBack =
      sum(
        goodwill.filter(({ parentId }) => parentId === id),
        (each) => each.amountCents,
      ) + (cancellation?.refundedCents ?? 0);
    const owed = paymentId && confirmedAt !== null ? depositCents - givenBack : 0;
    expect([kept('reservationId', id), depositHeldCents], `what is owed for ${id}`).toEqual([owed, owed]);
  }
  for (const ticket of tickets) {
    expect(kept('ticketId', ticket.id), `what is owed for ${ticket.id}`).toBe(
      isSold(ticket) ? ticket.totalCents : 0,
    );
  }
}

async function checkFigures() {
  const [reservations, orders, tickets, totals, venues, reviews] = await Promise.all(
    ['reservations', 'orders', 'tickets', 'nightTotals', 'venues', 'reviews'].map(all),
  );
  const spent = ({ id }) =>
    sum(
      orders.filter((order) => order.reservationId === id),
      (order) => order.totalCents,
    );

  for (const { venueId, date } of reservations) {
    const thatNight = (each) => each.venueId === venueId && each.date === date;
    const night = reservations.filter(thatNight);
    const seated = night.filter(isSeated);
    const ended = night.filter(({ status }) => status === 'cancelled' || status === 'no_show');
    expect(
      totals.find((each) => each.parentId === venueId && each.date === date),
      'night totals',
    ).toMatchObject({
      bookings: night.filter(({ status }) => status !== 'held' && status !== 'cancelled').length,
      covers: sum(seated, (each) => each.arrivedCount),
      ordersCents: sum(seated, spent),
      shortfallCents: sum(seated, (each) => Math.max(0, each.minSpendCents - spent(each))),
      forfeitedCents: sum(ended, (each) => each.depositHeldCents),
      ticketCents: sum(tickets.filter(thatNight).filter(isSold), (each) => each.totalCents),
    });
  }

  for (const { id, ratingAvg, ratingCount } of venues) {
    const theirs = reviews.filter(({ venueId }) => venueId === id);
    const average = theirs.length > 0 ? sum(theirs, ({ stars }) => stars) / theirs.length : 0;
    expect([ratingCount, ratingAvg], 'the rating').toEqual([theirs.length, average]);
  }
}

/** What holds once faults have stopped and the sweep has caught up. */
export async function checkAtRest(now: number, promised: Set<string>) {
  expect(await all('effects'), 'unfinished effects').toEqual([]);
  await Promise.all([checkAlways(now, promised), checkMoney(), checkFigures()]);
}
