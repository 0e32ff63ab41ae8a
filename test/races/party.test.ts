import { expect, test } from 'vitest';
import { aBooking, adminDb, aPerson, aVenue, outcomesOf, readDocs } from '../support';
import { readReservation } from '../support/party';

test('of five friends who race for the last seat, one joins', async () => {
  const venue = await aVenue({ tables: 3 });
  const friends = await Promise.all([1, 2, 3, 4, 5].map(() => aPerson()));
  for (const table of venue.tables) {
    const booking = await aBooking(venue, { table, partySize: 2 });
    const link = await booking.host.call('createInvite', { reservationId: booking.id });
    const joins = friends.map((friend) => friend.call('answerInvite', { ...link, rsvp: 'joined' }));
    expect(await outcomesOf(joins)).toEqual({ ok: 1, 'table-full': 4 });
    expect((await readReservation(booking)).partyIds).toHaveLength(2);
    expect(
      await readDocs(adminDb.collection('passes').where('reservationId', '==', booking.id)),
    ).toHaveLength(1);
  }
});
