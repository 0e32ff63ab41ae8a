import { refundOnCancel } from '@banquette/core/booking/refund';
import { statusAt } from '@banquette/core/booking/states';
import type { DeletionPreview } from '@banquette/core/people/deletion';
import { reservations, roles, tickets, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';

/** Far more bookings or tickets than one person has ahead of them. Deletion itself pages through them all. */
const MOST_LISTED = 200;

export async function bookingsToCancel(work: Work, userId: string): Promise<DeletionPreview['bookings']> {
  const hosted = await work.list(
    reservations().where('hostId', '==', userId).where('status', '==', 'confirmed').limit(MOST_LISTED),
  );
  const ahead = hosted
    .filter((each) => statusAt(each, work.now) === 'confirmed')
    .sort((a, b) => a.arriveAt - b.arriveAt);
  const theirVenues = await work.peek(...ahead.map(({ venueId }) => venues().doc(venueId)));
  return ahead.map((booking, index) => {
    const refundCents = refundOnCancel(booking, theirVenues[index]?.status === 'published', work.now);
    const { id, venue, date, currency, depositHeldCents } = booking;
    return {
      id,
      venueName: venue.name,
      date,
      currency,
      refundCents,
      forfeitCents: depositHeldCents - refundCents,
    };
  });
}

async function ticketsToLose(userId: string, now: number): Promise<DeletionPreview['tickets']> {
  const paid = await tickets()
    .where('userId', '==', userId)
    .where('status', '==', 'paid')
    .limit(MOST_LISTED)
    .get();
  return paid.docs
    .map((doc) => doc.data())
    .filter(({ event }) => event.endsAt > now)
    .map(({ id, event, date, qty, arrivedCount }) => ({
      id,
      title: event.title,
      date,
      qty: qty - arrivedCount,
    }));
}

/** Locks each venue's admins, so that of two who leave at once, one stays. */
export async function venuesLeftWithoutAdmin(
  work: Work,
  userId: string,
): Promise<DeletionPreview['soleAdminOf']> {
  const admins = roles().where('role', '==', 'admin');
  const stranded: DeletionPreview['soleAdminOf'] = [];
  for (const { venueId } of await work.list(admins.where('userId', '==', userId))) {
    const atVenue = await work.list(admins.where('venueId', '==', venueId).limit(2));
    if (atVenue.some((admin) => admin.userId !== userId)) continue;
    const [venue] = await work.peek(venues().doc(venueId));
    if (venue && venue.status !== 'closed') stranded.push({ id: venue.id, name: venue.name });
  }
  return stranded;
}

export const previewDeletion: Handler<'previewDeletion'> = (_input, call) =>
  transact(call, async (work) => {
    const [bookings, unused, soleAdminOf] = await Promise.all([
      bookingsToCancel(work, call.userId),
      ticketsToLose(call.userId, work.now),
      venuesLeftWithoutAdmin(work, call.userId),
    ]);
    return { bookings, tickets: unused, soleAdminOf };
  });
