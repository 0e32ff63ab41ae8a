import { sumOf } from '@banquette/core/shared/money';
import { expect, test } from 'vitest';
import { adminDb, aPerson, aVenue, outcomesOf, pay, readDoc, readDocs } from '../support';
import { anEvent } from '../support/events';

test('300 buyers of mixed quantities get 100 tickets, and nobody is refused an amount that is still there', async () => {
  const venue = await aVenue();
  const { eventId } = await anEvent(venue, { ticketCap: 100 });
  const buyers = await Promise.all(Array.from({ length: 300 }, () => aPerson()));
  const answers = await Promise.all(
    buyers.map(async (buyer, index) => {
      const qty = 1 + ((index * 7) % 10);
      const answer = await buyer.call('holdTickets', { eventId, qty }).catch((error) => error.details);
      return { buyer, qty, ...answer };
    }),
  );

  const winners = answers.filter(({ ticketId }) => ticketId);
  const left = 100 - sumOf(winners, ({ qty }) => qty);
  for (const refused of answers.filter(({ ticketId }) => !ticketId)) {
    expect(['sold-out', 'too-few-tickets']).toContain(refused.reason);
    expect(refused.qty).toBeGreaterThan(left);
  }
  await Promise.all(winners.map(({ buyer, ticketId }) => pay(buyer, { ticketId })));
  const tickets = await readDocs(adminDb.collection('tickets').where('eventId', '==', eventId));
  expect(left).toBeGreaterThanOrEqual(0);
  expect(tickets).toHaveLength(winners.length);
  expect(sumOf(tickets, ({ status, qty }) => (status === 'paid' ? qty : 0))).toBe(100 - left);
  expect(await readDoc(`venues/${venue.id}/ticketStock/${eventId}`)).toMatchObject({
    sold: 100 - left,
    holds: [],
  });
});

test('of ten buyers who each ask twice at once for 2 of the last 3, one succeeds', async () => {
  const venue = await aVenue();
  for (let round = 0; round < 5; round++) {
    const { eventId } = await anEvent(venue, { ticketCap: 3 });
    const buyers = await Promise.all(Array.from({ length: 10 }, () => aPerson()));
    const calls = buyers
      .flatMap((buyer) => [buyer, buyer])
      .map((buyer) => buyer.call('holdTickets', { eventId, qty: 2, requestId: 'tap' }));
    expect(await outcomesOf(calls)).toEqual({ ok: 2, 'too-few-tickets': 18 });
    expect(await readDocs(adminDb.collection('tickets').where('eventId', '==', eventId))).toHaveLength(1);
  }
});
