import type { Reservation } from '@banquette/core/booking/schema';
import { readDoc } from './admin';
import { NIGHT } from './clock';
import { aPerson, type Person } from './people';
import type { TestVenue } from './venues';

interface BookingOptions {
  host?: Person;
  table?: { id: string };
  date?: string;
  partySize?: number;
  arriveTime?: string;
}

export type Booking = Reservation & { host: Person };

async function readBooking(id: string, host: Person): Promise<Booking> {
  return { ...(await readDoc<Reservation>(`reservations/${id}`)), host };
}

/** Holds a table through the real call: by default the first one, for a new party of four on NIGHT. */
export async function aHold(venue: TestVenue, options: BookingOptions = {}) {
  const { table = venue.table, date = NIGHT, partySize = 4, arriveTime } = options;
  const host = options.host ?? (await aPerson());
  const { reservationId } = await host.call('holdTable', { tableId: table.id, date, partySize, arriveTime });
  return readBooking(reservationId, host);
}

/** Pays through the real calls. The token picks what the payment stand-in does. */
export async function pay(
  payer: Person,
  what: { reservationId: string } | { ticketId: string },
  methodToken = 'test_ok',
) {
  const { paymentId, amountCents } = await payer.call('startPayment', what);
  if (amountCents === 0) return { paymentId, status: 'succeeded' as const };
  const { status } = await payer.call('confirmPayment', { paymentId, methodToken });
  return { paymentId, status };
}

/** A hold whose deposit has been paid. */
export async function aBooking(venue: TestVenue, options: BookingOptions = {}) {
  const { id, host } = await aHold(venue, options);
  const { status } = await pay(host, { reservationId: id });
  if (status !== 'succeeded') throw new Error(`The deposit was not paid: ${status}.`);
  return readBooking(id, host);
}
