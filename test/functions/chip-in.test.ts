import { sumOf } from '@banquette/core/shared/money';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  aBooking,
  adminDb,
  aPerson,
  aVenue,
  pay,
  readDoc,
  readDocs,
  refusalOf,
  setClock,
  START,
  sweep,
} from '../support';
import { aFriend, readReservation } from '../support/party';

const PAST_THE_DEADLINE = '2027-01-16T12:00-06:00';

async function aSharedDeposit(partySize, people = [undefined, undefined]) {
  const venue = await aVenue();
  const booking = await aBooking(venue, { partySize });
  const subject = { reservationId: booking.id };
  await booking.host.call('changeBooking', { ...subject, chipIn: true });
  const friends = [];
  for (const person of people) friends.push(await aFriend(booking, person));
  return { venue, booking, host: booking.host, subject, friends };
}

/** What each person is out of pocket, by the processor's own ledger. */
async function outOfPocket({ reservationId }, people) {
  const payments = await readDocs(adminDb.collection('payments').where('reservationId', '==', reservationId));
  const charges = await Promise.all(
    payments
      .filter(({ providerRef }) => providerRef)
      .map(async ({ userId, providerRef }) => ({ userId, ...(await readDoc(`devLedger/${providerRef}`)) })),
  );
  const moved = ({ status, amountCents }) => (status === 'succeeded' ? amountCents : 0);
  return people.map(({ uid }) =>
    sumOf(charges, (charge) => (charge.userId === uid ? moved(charge) - sumOf(charge.refunds, moved) : 0)),
  );
}

beforeEach(() => setClock(START));

test('100.00 among three is 33.34, 33.33 and 33.33, fixed at the first share, and a cancellation returns each', async () => {
  const { booking, host, subject, friends } = await aSharedDeposit(3);
  await pay(friends[0], subject);
  await host.call('changeBooking', { ...subject, partySize: 5 });
  await pay(friends[1], subject);
  expect(await outOfPocket(subject, [host, ...friends])).toEqual([3334, 3333, 3333]);
  expect((await readReservation(booking)).depositHeldCents).toBe(10_000);
  await host.call('cancelReservation', subject);
  expect(await outOfPocket(subject, [host, ...friends])).toEqual([0, 0, 0]);
});

test('a friend who has paid cannot be removed, gets nothing back by leaving, and has their part of a partial refund', async () => {
  const { venue, host, subject, friends } = await aSharedDeposit(4);
  const [friend] = friends;
  await pay(friend, subject);
  const removal = { ...subject, userId: friend.uid };
  expect(await refusalOf(host.call('removeGuest', removal))).toBe('guest-has-paid');
  await friend.call('removeGuest', removal);
  expect(await outOfPocket(subject, [host, friend])).toEqual([7500, 2500]);
  await venue.admin.call('refundDeposit', { ...subject, amountCents: 4000, reason: 'Late table' });
  expect(await outOfPocket(subject, [host, friend])).toEqual([4500, 1500]);
});

test('whatever a party does, charges less refunds are what the venue is owed, and nobody gains', async () => {
  const people = await Promise.all([1, 2, 3, 4].map(() => aPerson()));
  const cards = [
    'test_ok',
    'test_declined',
    'test_timeout',
    'test_charged_then_timeout',
    'test_refund_fails_once',
  ];
  const steps = fc.array(
    fc.record({
      act: fc.constantFrom('pay', 'pay', 'pay', 'join', 'decline', 'leave', 'remove', 'resize', 'goodwill'),
      who: fc.nat(people.length - 1),
      card: fc.constantFrom(...cards),
      cents: fc.integer({ min: 1, max: 6000 }),
    }),
    { minLength: 6, maxLength: 12 },
  );
  const endings = fc.constantFrom('goes ahead', 'cancelled in time', 'cancelled late');

  const property = fc.asyncProperty(steps, endings, async (script, ending) => {
    await setClock(START);
    const { venue, host, subject } = await aSharedDeposit(3, people.slice(0, 2));
    const link = await host.call('createInvite', subject);
    let owed = 10_000;
    for (const { act, who, card, cents } of script) {
      const friend = people[who];
      const acts = {
        pay: () => pay(friend, subject, card),
        join: () => friend.call('answerInvite', { ...link, rsvp: 'joined' }),
        decline: () => friend.call('answerInvite', { ...link, rsvp: 'declined' }),
        leave: () => friend.call('removeGuest', { ...subject, userId: friend.uid }),
        remove: () => host.call('removeGuest', { ...subject, userId: friend.uid }),
        resize: () => host.call('changeBooking', { ...subject, partySize: 4 + who }),
        async goodwill() {
          await venue.admin.call('refundDeposit', { ...subject, amountCents: cents, reason: 'Goodwill' });
          owed -= cents;
        },
      };
      await acts[act]().catch((error) => expect(error.details?.reason).toBeDefined());
    }
    if (ending === 'cancelled late') await setClock(PAST_THE_DEADLINE);
    if (ending !== 'goes ahead') await host.call('cancelReservation', subject);
    // The first sweep finds lost answers, and the second retries a refund that failed.
    for (let times = 0; times < 2; times++) await sweep();

    const balances = await outOfPocket(subject, [host, ...people]);
    expect(sumOf(balances, Number)).toBe(ending === 'cancelled in time' ? 0 : owed);
    expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
  });
  await fc.assert(property, { seed: 16, numRuns: 12, endOnFailure: true });
});
