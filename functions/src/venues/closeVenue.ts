import type { Reservation } from '@banquette/core/booking/schema';
import { statusAt } from '@banquette/core/booking/states';
import { refundDeposit } from '../booking/deposit';
import { displace } from '../floorplan/bookings';
import { reservations, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import type { Handler } from '../kernel/feature';
import { forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { changeVenueStatus } from './status';

declare module '../kernel/facts' {
  interface Facts {
    bookingsCalledOff: { venueId: string; actorId: string; closedAt: number };
  }
}

/** The refunds follow the commit, a booking at a time, so a crash or a long list only leaves work for the sweep. */
export const closeVenue: Handler<'closeVenue'> = ({ venueId, reason }, call) =>
  transact(call, async (work) => {
    const actorId = call.userId;
    const venue = await work.need(venues().doc(venueId));
    if (
      changeVenueStatus(work, venue, { status: 'closed', actorId, what: 'Closed the venue for good', reason })
    ) {
      work.emit({ kind: 'bookingsCalledOff', venueId, actorId, closedAt: work.now });
      work.emit({ kind: 'venueClosed', venueId });
    }
    return {};
  });

function stepFor(booking: Reservation, closedAt: number): 'cancel' | 'refund' | null {
  const status = statusAt(booking, closedAt);
  if (status === 'held' || status === 'confirmed') return 'cancel';
  // After an outage, the sweep may have made a no-show of a booking before this reached it.
  return status === 'no_show' && booking.arriveAt > closedAt && booking.depositHeldCents > 0
    ? 'refund'
    : null;
}

export async function callOffBookings(
  { venueId, actorId, closedAt }: Facts['bookingsCalledOff'],
  context: Context,
): Promise<void> {
  const reason = (await venues().doc(venueId).get()).data()?.statusReason ?? '';
  const toCome = reservations()
    .where('venueId', '==', venueId)
    .where('closesAt', '>', closedAt)
    .orderBy('closesAt');

  await forEachDoc(toCome, async (doc) => {
    if (!stepFor(doc.data(), closedAt)) return;
    await transact(context, async (work) => {
      const booking = await work.need(doc.ref);
      const step = stepFor(booking, closedAt);
      if (step === 'cancel')
        await displace(work, [booking], { actorId, refund: { reason, reservationIds: [booking.id] } });
      if (step === 'refund') await refundDeposit(work, booking, booking.depositHeldCents, 'venue');
    });
  });
}
