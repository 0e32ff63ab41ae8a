import type { Reservation } from '@banquette/core/booking/schema';
import { menuItemSchema, type MenuItem } from '@banquette/core/menu/schema';
import type { Order } from '@banquette/core/orders/schema';
import { tabOf } from '@banquette/core/orders/tab';
import { adminDb, readDoc, readDocs, uniqueId } from './admin';
import { aBooking, type Booking } from './bookings';
import { setClock, START } from './clock';
import { aVenue, type TestVenue } from './venues';

/** Half an hour after the doors open on NIGHT. */
export const DOORS_OPEN = '2027-01-16T22:30-06:00';

export async function aMenuItem(
  venue: { id: string },
  name: string,
  priceCents: number,
  options: Partial<MenuItem> = {},
) {
  const item = {
    id: uniqueId('item'),
    venueId: venue.id,
    category: 'Bottles',
    name,
    priceCents,
    available: true,
    position: 0,
    ...options,
  };
  await adminDb.doc(`venues/${venue.id}/menuItems/${item.id}`).set(menuItemSchema.parse(item));
  return item;
}

export async function seat(venue: TestVenue, booking: Booking) {
  const { outcome } = await venue.admin.call('checkIn', { venueId: venue.id, code: booking.checkinCode });
  if (outcome !== 'admitted') throw new Error(`The party was not admitted: ${outcome}.`);
}

/** A venue with a party of four at its table, vodka at 300.00 and mixers at 25.00. The clock is left at DOORS_OPEN. */
export async function aSeatedParty(options: Parameters<typeof aVenue>[0] = {}) {
  await setClock(START);
  const venue = await aVenue({ menuCategories: ['Bottles'], ...options });
  const [booking, vodka, mixers] = await Promise.all([
    aBooking(venue),
    aMenuItem(venue, 'Vodka', 30_000),
    aMenuItem(venue, 'Mixers', 2_500),
  ]);
  await setClock(DOORS_OPEN);
  await seat(venue, booking);
  return { venue, booking, reservationId: booking.id, vodka, mixers };
}

export async function readTab(reservationId: string) {
  return tabOf(await readDoc<Reservation>(`reservations/${reservationId}`));
}

export function readOrders(reservationId: string) {
  return readDocs<Order>(adminDb.collection(`reservations/${reservationId}/orders`).orderBy('createdAt'));
}
