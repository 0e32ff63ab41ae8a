import { doc, getDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { aBooking, aPerson, aVenue, aVisitor, readDoc, refusalOf, setClock, START, sweep } from '../support';
import { aFriend, readReservation } from '../support/party';
import { follow } from '../support/social';
import { DOORS_OPEN } from '../support/tabs';

let venue;
beforeEach(async () => {
  await setClock(START);
  venue = await aVenue({ tables: 3 });
});

const asHost = (booking, name, input = {}) =>
  booking.host.call(name, { reservationId: booking.id, ...input });
const join = (person, link) => person.call('answerInvite', { ...link, rsvp: 'joined' });
const scan = (code, more = {}) => venue.admin.call('checkIn', { venueId: venue.id, code, ...more });

describe('an invite', () => {
  test('takes no seat until it is accepted, counts once, and carries no code', async () => {
    const [booking, named, first] = [
      await aBooking(venue, { partySize: 2 }),
      await aPerson(),
      await aPerson(),
    ];
    expect(await refusalOf(asHost(booking, 'inviteGuest', { userId: named.uid }))).toBe('not-following');
    await follow(booking.host, named);
    await asHost(booking, 'inviteGuest', { userId: named.uid });
    const link = await asHost(booking, 'createInvite');
    const preview = await aVisitor().call('getInvite', { inviteToken: `${link.inviteToken.toUpperCase()}.` });
    expect(preview).toMatchObject({ state: 'open', booking: { goingCount: 1 } });
    expect(JSON.stringify(preview)).not.toContain(booking.checkinCode);

    for (let times = 0; times < 2; times++) await join(first, link);
    expect((await readReservation(booking)).partyIds).toEqual([booking.host.uid, first.uid]);
    expect(await refusalOf(join(named, link))).toBe('table-full');
  });

  test('says whether it is mistyped, revoked, cancelled or past', async () => {
    const bookings = await Promise.all(venue.tables.map((table) => aBooking(venue, { table })));
    const links = await Promise.all(bookings.map((booking) => asHost(booking, 'createInvite')));
    await asHost(bookings[0], 'revokeInvite');
    await asHost(bookings[1], 'cancelReservation');
    await setClock(bookings[2].closesAt);
    const friend = await aPerson();
    expect(
      await Promise.all([{ inviteToken: 'x' }, ...links].map((link) => refusalOf(join(friend, link)))),
    ).toEqual(['invite-unknown', 'invite-revoked', 'invite-cancelled', 'invite-past']);
  });
});

test('a pass lets its friend in once without the host, and the list shows who has arrived', async () => {
  const booking = await aBooking(venue);
  const [early, late] = [await aFriend(booking), await aFriend(booking)];
  await setClock(DOORS_OPEN);
  expect(await scan(early.passCode)).toMatchObject({ admitted: 1, bearer: { name: 'Jo Tanaka' } });
  expect(await scan(early.passCode)).toMatchObject({ outcome: 'already-in' });
  const listed = await Promise.all(
    [early, late].map(({ uid }) => readDoc(`reservations/${booking.id}/guests/${uid}`)),
  );
  expect(listed).toMatchObject([{ arrivedAt: expect.any(Number) }, { arrivedAt: null }]);
  expect(await scan(booking.checkinCode, { keepPassSeats: true })).toMatchObject({ admitted: 2 });
  expect(await scan(late.passCode)).toMatchObject({ admitted: 1, bearer: { arrivedCount: 4 } });
});

test.each(['leaves', 'is removed'])(
  'no code admits a friend who %s, and the booking closes to them',
  async (how) => {
    const booking = await aBooking(venue);
    const friend = await aFriend(booking);
    await (how === 'leaves' ? friend : booking.host).call('removeGuest', {
      reservationId: booking.id,
      userId: friend.uid,
    });
    await expect(getDoc(doc(friend.db, `reservations/${booking.id}`))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    const { state } = await friend.call('getInvite', await asHost(booking, 'createInvite'));
    expect(state).toBe(how === 'leaves' ? 'declined' : 'removed');
    await setClock(DOORS_OPEN);
    const codes = [friend.passCode, booking.checkinCode, (await readReservation(booking)).checkinCode];
    const outcomes = await Promise.all(codes.map(async (code) => (await scan(code)).outcome));
    expect(outcomes).toEqual(['unknown', 'unknown', 'admitted']);
  },
);

describe('the host', () => {
  test('changes the party size between those who have joined and the seats', async () => {
    const booking = await aBooking(venue);
    await aFriend(booking);
    const resize = (partySize) => asHost(booking, 'changeBooking', { partySize });
    expect([await refusalOf(resize(1)), await refusalOf(resize(9))]).toEqual([
      'party-too-small',
      'party-too-large',
    ]);
    await resize(8);
    expect((await readReservation(booking)).partySize).toBe(8);
  });

  test('moves the arrival until the night opens, which never reopens a lapsed refund', async () => {
    const booking = await aBooking(venue);
    const move = (arriveTime) => asHost(booking, 'changeBooking', { arriveTime });
    await move('23:00');
    await setClock('2027-01-15T23:30-06:00');
    await move('02:00');
    expect(await readReservation(booking)).toMatchObject({
      arriveAt: Date.parse('2027-01-17T02:00-06:00'),
      refundUntil: Date.parse('2027-01-15T23:00-06:00'),
    });
    await setClock(booking.opensAt);
    expect(await refusalOf(move('01:00'))).toBe('night-has-opened');
  });

  test('who is running late gets a later no-show deadline once staff accept, and the same refund deadline', async () => {
    const [accepted, declined] = [await aBooking(venue), await aBooking(venue, { table: venue.tables[1] })];
    const arriveAt = Date.parse('2027-01-17T00:30-06:00');
    await setClock(DOORS_OPEN);
    for (const booking of [accepted, declined]) {
      await asHost(booking, 'reportLate', { arriveTime: '00:30' });
      const answer = { reservationId: booking.id, arriveAt, accept: booking === accepted };
      expect(await refusalOf(venue.admin.call('answerLate', { ...answer, arriveAt: 1 }))).toBe(
        'late-request-changed',
      );
      await venue.admin.call('answerLate', answer);
    }
    await setClock('2027-01-17T02:28-06:00');
    await sweep();
    expect(await Promise.all([accepted, declined].map(readReservation))).toMatchObject([
      { status: 'confirmed', arriveAt, refundUntil: accepted.refundUntil },
      { status: 'no_show', arriveAt: declined.arriveAt },
    ]);
  });
});
