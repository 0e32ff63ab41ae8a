import { beforeEach, describe, expect, test } from 'vitest';
import {
  adminDb,
  aPerson,
  aPlatformAdmin,
  aVenue,
  aVisitor,
  NIGHT,
  pay,
  readDoc,
  refusalDetailsOf,
  refusalOf,
  setClock,
  START,
  sweep,
} from '../support';
import { anEvent, readTicket, someTickets } from '../support/events';
import { DOORS_OPEN } from '../support/tabs';

const hold = async ({ eventId }, qty, buyer?) =>
  (buyer ?? (await aPerson())).call('holdTickets', { eventId, qty });
const scan = async (venue, code) => (await venue.admin.call('checkIn', { venueId: venue.id, code })).outcome;

let venue;
beforeEach(async () => {
  await setClock(START);
  venue = await aVenue();
});

describe('an event', () => {
  test('that starts at 00:30 belongs to the night before', async () => {
    const { eventId } = await anEvent(venue, { startTime: '00:30' });
    expect(await readDoc(`events/${eventId}`)).toMatchObject({
      date: NIGHT,
      startsAt: Date.parse('2027-01-17T06:30Z'),
      endsAt: Date.parse('2027-01-17T10:00Z'),
    });
  });

  test("that is featured takes the place of the venue's other one", async () => {
    const events = [await anEvent(venue, { featured: true }), await anEvent(venue, { featured: true })];
    expect(await Promise.all(events.map(({ eventId }) => readDoc(`events/${eventId}`)))).toMatchObject([
      { featured: false },
      { featured: true },
    ]);
  });

  test('keeps its cap at or above what is sold, and carries a new time to its tickets', async () => {
    const event = await anEvent(venue, { ticketCap: 10 });
    const ticket = await someTickets(event, 4);
    expect(await refusalOf(anEvent(venue, { ...event, ticketCap: 3 }))).toBe('cap-below-sold');
    await anEvent(venue, { ...event, ticketCap: 4, date: '2027-01-23' });
    expect(await refusalOf(hold(event, 1))).toBe('sold-out');
    expect(await readTicket(ticket.id)).toMatchObject({ date: '2027-01-23', code: ticket.code });
  });

  test('that is deleted with sales is called off, and everyone is refunded', async () => {
    const event = await anEvent(venue);
    const [ticket, buyer] = [await someTickets(event, 3), await aPerson()];
    const unpaid = await hold(event, 1, buyer);
    await venue.admin.call('deleteEvent', { eventId: event.eventId });
    expect(await readDoc(`payments/${ticket.paymentId}`)).toMatchObject({
      status: 'refunded',
      refundedCents: 10_500,
    });
    expect(await refusalOf(pay(buyer, unpaid))).toBe('event-called-off');
    await setClock(DOORS_OPEN);
    expect(await scan(venue, ticket.code)).toBe('refunded');
  });
});

describe('tickets', () => {
  test('are not sold without a price, are free at zero, and stop when the event ends', async () => {
    expect(await refusalOf(hold(await anEvent(venue, { ticketPriceCents: null }), 1))).toBe('no-tickets');
    const free = await anEvent(venue, { ticketPriceCents: 0 });
    expect(await someTickets(free, 10)).toMatchObject({ status: 'paid', totalCents: 0 });
    for (const qty of [0, 11]) expect(await refusalOf(hold(free, qty))).toBe('invalid-input');
    await setClock('2027-01-17T04:00-06:00');
    expect(await refusalOf(hold(free, 1))).toBe('sales-ended');
  });

  test('go to one of two who want 2 of the last 3, and back to stock when that hold expires', async () => {
    const [event, first] = [await anEvent(venue, { ticketCap: 3 }), await aPerson()];
    const { ticketId } = await hold(event, 2, first);
    expect(await refusalDetailsOf(hold(event, 2))).toMatchObject({ reason: 'too-few-tickets', left: 1 });
    const { paymentId } = await pay(first, { ticketId }, 'test_charged_then_timeout');
    await setClock((await readTicket(ticketId)).holdExpiresAt);
    expect(await someTickets(event, 3)).toMatchObject({ status: 'paid' });
    await sweep();
    expect(await readTicket(ticketId)).toMatchObject({ status: 'released' });
    expect(await readDoc(`payments/${paymentId}`)).toMatchObject({ status: 'refunded' });
    expect(await readDoc(`events/${event.eventId}`)).toMatchObject({ soldOut: true });
  });

  test('stay with a buyer who asks for more than are left in place of them', async () => {
    const [event, buyer] = [await anEvent(venue, { ticketCap: 5 }), await aPerson()];
    const first = await hold(event, 2, buyer);
    await hold(event, 2);
    expect(await refusalDetailsOf(hold(event, 4, buyer))).toMatchObject({ left: 3 });
    expect(await readTicket(first.ticketId)).toMatchObject({ status: 'held' });
    await hold(event, 3, buyer);
    expect(await readTicket(first.ticketId)).toMatchObject({ status: 'released' });
    expect(await refusalOf(hold(event, 1))).toBe('sold-out');
  });

  test('count in Analytics as a line of their own', async () => {
    await someTickets(await anEvent(venue), 3);
    const { now } = await venue.admin.call('getAnalytics', { venueId: venue.id, from: NIGHT, to: NIGHT });
    expect(now).toMatchObject({ ticketsSold: 3, ticketCents: 10_500, revenueCents: 0 });
  });

  test('are given back for a full refund only at a suspended venue', async () => {
    const { id: ticketId, holder, paymentId } = await someTickets(await anEvent(venue));
    expect(await refusalOf(holder.call('returnTickets', { ticketId }))).toBe('tickets-final');
    await (await aPlatformAdmin()).call('suspendVenue', { venueId: venue.id, reason: 'Licence' });
    for (let times = 0; times < 2; times++)
      expect(await holder.call('returnTickets', { ticketId })).toEqual({ refundedCents: 7000 });
    expect((await readDoc(`payments/${paymentId}`)).refunds).toMatchObject([
      { amountCents: 7000, status: 'succeeded' },
    ]);
  });
});

describe('a transfer link', () => {
  test('is claimed once, and the old code then stops working', async () => {
    const [ticket, friend, third] = [
      await someTickets(await anEvent(venue)),
      await aPerson(),
      await aPerson(),
    ];
    const link = await ticket.holder.call('createTransfer', { ticketId: ticket.id });
    const preview = await aVisitor().call('getTransfer', link);
    expect(preview.state).toBe('open');
    expect(JSON.stringify(preview)).not.toContain(ticket.code);
    await friend.call('claimTransfer', link);
    expect(await refusalOf(third.call('claimTransfer', link))).toBe('transfer-claimed');
    const claimed = await readTicket(ticket.id);
    expect(claimed.userId).toBe(friend.uid);
    await setClock(DOORS_OPEN);
    expect([await scan(venue, ticket.code), await scan(venue, claimed.code)]).toEqual([
      'unknown',
      'admitted',
    ]);
  });

  test('says when it is mistyped, withdrawn, or for a ticket that has been used', async () => {
    const [{ id: ticketId, holder, code }, friend] = [
      await someTickets(await anEvent(venue)),
      await aPerson(),
    ];
    const withdrawn = await holder.call('createTransfer', { ticketId });
    await holder.call('withdrawTransfer', { ticketId });
    const spent = await holder.call('createTransfer', { ticketId });
    await setClock(DOORS_OPEN);
    await scan(venue, code);
    const links = [{ transferToken: 'no/such' }, withdrawn, spent];
    expect(await Promise.all(links.map((link) => refusalOf(friend.call('claimTransfer', link))))).toEqual([
      'transfer-unknown',
      'transfer-withdrawn',
      'ticket-spent',
    ]);
  });
});

describe('a hold that lands just after the last tickets went, on an instance that then dies', () => {
  let event, buyer, request, ticket;
  beforeEach(async () => {
    [event, buyer] = [await anEvent(venue, { ticketCap: 3 }), await aPerson()];
    request = { eventId: event.eventId, qty: 2, requestId: 'tap' };
    ticket = await readTicket((await buyer.call('holdTickets', request)).ticketId);
    const stock = `venues/${venue.id}/ticketStock/${event.eventId}`;
    const [own] = (await readDoc(stock)).holds;
    await adminDb.doc(stock).update({ holds: [{ ...own, ticketId: 'a-faster-buyer' }, own] });
  });

  test('cannot be paid for', async () => {
    expect(await refusalOf(pay(buyer, { ticketId: ticket.id }))).toBe('hold-expired');
  });

  test('is refused when the request comes again, and leaves no ticket or code', async () => {
    expect(await refusalDetailsOf(buyer.call('holdTickets', request))).toMatchObject({ left: 1 });
    const left = await adminDb.getAll(
      adminDb.doc(`tickets/${ticket.id}`),
      adminDb.doc(`venues/${venue.id}/doorCodes/${ticket.code}`),
    );
    expect(left.map(({ exists }) => exists)).toEqual([false, false]);
  });

  test('takes no room from later buyers, even under a higher cap', async () => {
    await hold(event, 1);
    await anEvent(venue, { ...event, ticketCap: 5 });
    expect(await someTickets(event, 2)).toMatchObject({ status: 'paid' });
  });
});
