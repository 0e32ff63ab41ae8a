import { venueIdOf } from '@banquette/core/contract/fields';
import { canChangeTable, canMarkNoShow, isStaffEntered } from '@banquette/core/door/bookings';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatDate } from '@banquette/core/shared/format';
import { audit } from '../audit/record';
import { changeStatus, changeTable, markCancelled } from '../booking/lifecycle';
import { reservations, tables } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';

export const moveReservation: Handler<'moveReservation'> = ({ reservationId, tableId }, call) =>
  transact(call, async (work) => {
    const venueId = venueIdOf(tableId);
    const [booking, table] = await work.getAll(
      reservations().doc(reservationId),
      tables(venueId).doc(tableId),
    );
    if (!booking || !table) return refuse('not-found');
    if (booking.tableId === tableId) return {};
    if (!canChangeTable(booking, work.now)) refuse('wrong-status', { status: booking.status });
    if (!table.active) refuse('table-unavailable');
    if (table.capacity < booking.partySize) refuse('party-too-large');

    await changeTable(work, booking, table);
    const what = `Moved a booking on ${formatDate(booking.date)} from ${booking.tableName} to ${table.name}`;
    audit(work, venueId, { actorId: call.userId, topic: 'door', what });
    return {};
  });

export const endBooking: Handler<'endBooking'> = ({ reservationId, status }, call) =>
  transact(call, async (work) => {
    const [booking] = await work.peek(reservations().doc(reservationId));
    if (!booking) return refuse('not-found');
    if (booking.status === status) return {};

    if (status === 'cancelled') {
      if (!isStaffEntered(booking)) refuse('not-host');
      await markCancelled(work, booking, { cause: 'venue' });
    } else {
      if (!canMarkNoShow(booking, work.now)) refuse('not-due-yet');
      await changeStatus(work, booking, status);
    }
    const subject = `${tableTitle(booking.tableName)} on ${formatDate(booking.date)}`;
    const what = status === 'cancelled' ? `Cancelled ${subject}` : `Marked ${subject} as a no-show`;
    audit(work, booking.venueId, { actorId: call.userId, topic: 'door', what });
    return {};
  });
