import { currentDate } from '@banquette/core/nights/night';
import { addDays } from '@banquette/core/shared/dates';
import { instantOf } from '@banquette/core/shared/zones';
import { demoLogins } from '../../dev/demo/logins';
import { regulars } from '../../dev/demo/regulars';
import {
  aBooking,
  adminAuth,
  adminDb,
  aHold,
  aVisitor,
  readDoc,
  readDocs,
  setClock,
  sweep,
} from '../support';
import { someTickets } from '../support/events';
import { aFriend } from '../support/party';

async function signedIn({ userId, name, email }) {
  const client = aVisitor();
  return {
    ...client,
    uid: await client.signIn(await adminAuth.createCustomToken(userId)),
    displayName: name,
    email,
  };
}

/** The demo data on a busy night, with the holds and links that the seed leaves out. */
export async function demoWorld() {
  const venue = await readDoc('venues/ember-room');
  const tonight = currentDate(venue, Date.now());
  await setClock(instantOf(tonight, '23:42', venue.timeZone));
  await sweep();
  const [guest, friend] = await Promise.all([demoLogins.guest, regulars[0]].map(signedIn));
  const tables = await readDocs(adminDb.collection(`venues/${venue.id}/tables`).orderBy('capacity', 'desc'));
  const theirs = await readDocs(adminDb.collection('reservations').where('hostId', '==', guest.uid));
  const [event] = (await readDocs(adminDb.collection('events').where('date', '>', tonight))).filter(
    ({ ticketPriceCents, soldOut }) => ticketPriceCents > 0 && !soldOut,
  );
  // Past the week that the seed fills, and on other tables each time that a running stack is photographed.
  const place = (host, nights) => ({
    host,
    table: tables[theirs.length % tables.length],
    date: addDays(tonight, 8 + nights + 3 * Math.floor(theirs.length / tables.length)),
    arriveTime: '23:00',
  });
  const booking = await aBooking(venue, place(guest, 0));
  await aFriend(booking, friend);
  const shared = await aBooking(venue, place(friend, 1));
  await friend.call('changeBooking', { reservationId: shared.id, chipIn: true });
  await aFriend(shared, guest);
  const eventId = event.id;
  const offered = await someTickets({ eventId }, 2, friend);
  return {
    uidFor: (route: string) =>
      demoLogins[route.startsWith('/ops') ? 'admin' : route.startsWith('/admin') ? 'platformAdmin' : 'guest']
        .userId,
    ids: {
      venue: venue.id,
      book: venue.id,
      ops: venue.id,
      event: eventId,
      person: friend.uid,
      reservation: booking.id,
      review: theirs.find(({ status }) => status === 'completed').id,
      ticket: (await someTickets({ eventId }, 2, guest)).id,
      invite: (await friend.call('createInvite', { reservationId: shared.id })).inviteToken,
      transfer: (await friend.call('createTransfer', { ticketId: offered.id })).transferToken,
      'checkout/table': (await aHold(venue, place(guest, 2))).id,
      'checkout/tickets': (await guest.call('holdTickets', { eventId, qty: 2 })).ticketId,
      'checkout/share': shared.id,
    },
  };
}
