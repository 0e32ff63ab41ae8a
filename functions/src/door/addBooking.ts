import { arrivalAt, bookingProblem } from '@banquette/core/booking/terms';
import { venueIdOf } from '@banquette/core/contract/fields';
import { arrivalsAt } from '@banquette/core/door/admission';
import { currentDate, nightOf } from '@banquette/core/nights/night';
import { changeStatus, openReservation, slotRef } from '../booking/lifecycle';
import { reservations, tables, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';

export const addBooking: Handler<'addBooking'> = (input, call) => {
  const { source, tableId, partySize } = input;
  const venueId = venueIdOf(tableId);
  const id = `${venueId}_${requestedId(call.userId, input.requestId)}`;
  const walkIn = source === 'walk-in';

  return transact(call, async (work) => {
    const [venue, table] = await work.getAll(venues().doc(venueId), tables(venueId).doc(tableId));
    if (!venue || !table) return refuse('not-found');
    const tonight = currentDate(venue, work.now);
    const date = walkIn ? tonight : (input.date ?? tonight);
    // Read together, so that a repeat never sees its own slot without its own booking.
    const [repeat] = await work.peek(reservations().doc(id), slotRef({ date, tableId }));
    if (repeat) return { reservationId: id };

    // Staff run their own door whether or not guests can find the venue in the app.
    const status = venue.status === 'closed' ? 'closed' : 'published';
    const problem = bookingProblem({ ...venue, status }, table, { date, partySize }, work.now);
    if (problem) refuse(problem);

    const arriveAt = walkIn ? work.now : arrivalAt(venue, date, input.arriveTime, work.now);
    const booking = await openReservation(work, {
      id,
      source,
      status: 'confirmed',
      hostId: null,
      hostName: input.name,
      note: input.note,
      venue,
      table,
      partySize,
      night: nightOf(venue, date) ?? refuse('venue-closed'),
      arriveAt: arriveAt ?? refuse('arrival-unavailable'),
    });
    if (walkIn) {
      await changeStatus(work, booking, 'checked_in', arrivalsAt(booking, partySize, call.userId, work.now));
    }
    return { reservationId: id };
  });
};
