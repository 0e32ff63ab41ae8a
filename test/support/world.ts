import { aBooking, adminAuth, aHold, aListedVenue, aMember, aPerson, setClock, START, sweep } from '.';
import { anEvent, someTickets } from './events';
import { aFriend } from './party';
import type { RouteIds } from './routes';
import { follow } from './social';
import { aMenuItem, DOORS_OPEN, seat } from './tabs';

const sixty = (start: string) =>
  `${start} Featherstonehaugh-Cholmondeley of the Upper North Riverside`.slice(0, 60);
const PRICES = { minSpendCents: 250_000_00, depositCents: 125_000_00 };

/**
 * One person with every role, and something of theirs for each route to show. It is hard on a layout: names of
 * 60 characters, six-figure prices and no photos.
 */
export async function makeWorld(city = 'austin') {
  await setClock(START);
  const venue = await aListedVenue({
    name: sixty('Club'),
    city,
    tables: Array(4).fill(PRICES),
    menuCategories: ['Bottles'],
    servicePercent: 20,
    taxPercent: 8.25,
  });
  const venueId = venue.id;
  const [person, stranger, vodka] = await Promise.all([
    aMember(venue, 'admin', { displayName: sixty('Sam'), homeCity: venue.city, isPlatformAdmin: true }),
    aPerson({ displayName: sixty('Alex'), homeCity: venue.city, privacy: 'public' }),
    aMenuItem(venue, sixty('Vodka'), 130_000_00),
  ]);
  await follow(person, stranger);
  const completed = await aBooking(venue, { host: person, date: '2027-01-14' });
  await setClock(completed.arriveAt);
  await seat(venue, completed);
  await setClock(DOORS_OPEN);
  await sweep();

  const [seated, booking] = await Promise.all([
    aBooking(venue, { host: stranger }),
    aBooking(venue, { host: person, table: venue.tables[1] }),
  ]);
  await seat(venue, seated);
  await person.call('placeOrder', { reservationId: seated.id, items: [{ menuItemId: vodka.id, qty: 1 }] });
  const shared = await aBooking(venue, { host: stranger, date: '2027-01-20' });
  await stranger.call('changeBooking', { reservationId: shared.id, chipIn: true });
  await aFriend(shared, person);
  const event = await anEvent(venue, {
    title: sixty('Night'),
    lineup: [sixty('DJ')],
    ticketPriceCents: 100_000_00,
    featured: true,
  });
  const ticket = await someTickets(event, 2, person);
  await stranger.call('sendReport', { kind: 'venue', targetId: venueId, reason: 'The address is wrong.' });

  const ids: RouteIds = {
    venue: venueId,
    book: venueId,
    ops: venueId,
    event: event.eventId,
    person: stranger.uid,
    reservation: booking.id,
    review: completed.id,
    ticket: ticket.id,
    invite: (await stranger.call('createInvite', { reservationId: seated.id })).inviteToken,
    transfer: (
      await stranger.call('createTransfer', { ticketId: (await someTickets(event, 1, stranger)).id })
    ).transferToken,
    'checkout/table': (await aHold(venue, { host: person, table: venue.tables[2] })).id,
    'checkout/tickets': (await person.call('holdTickets', { eventId: event.eventId, qty: 1 })).ticketId,
    'checkout/share': shared.id,
  };
  return { uid: person.uid, token: await adminAuth.createCustomToken(person.uid), ids };
}

export type World = Awaited<ReturnType<typeof makeWorld>>;
