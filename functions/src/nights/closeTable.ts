import { venueIdOf } from '@banquette/core/contract/fields';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { currentDate } from '@banquette/core/nights/night';
import { formatDate } from '@banquette/core/shared/format';
import { audit } from '../audit/record';
import { claimSlot, releaseSlot, slotRef } from '../booking/lifecycle';
import { bookingsOn, displace } from '../floorplan/bookings';
import { tables, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';

/** A closure takes the table's slot as a booking would, so the two can never both have it. */
export const closeTable: Handler<'closeTable'> = ({ tableId, date, closed, refund }, call) =>
  transact(call, async (work) => {
    const venueId = venueIdOf(tableId);
    const [venue, table] = await work.getAll(venues().doc(venueId), tables(venueId).doc(tableId));
    if (!venue || !table) return refuse('not-found');
    if (date < currentDate(venue, work.now)) refuse('date-past');

    const [slot] = await work.peek(slotRef({ date, tableId }));
    if (closed === (slot?.state === 'closed')) return {};

    if (closed) {
      const bookings = slot ? await bookingsOn(work, venueId, date) : [];
      const here = bookings.filter((booking) => booking.tableId === tableId);
      await displace(work, here, { actorId: call.userId, refund });
      await claimSlot(work, { date, tableId, state: 'closed', holdExpiresAt: null, claim: randomId() });
    } else if (slot) {
      await releaseSlot(work, slot);
    }

    work.emit({ kind: 'nightChanged', venueId, date });
    audit(work, venueId, {
      actorId: call.userId,
      topic: 'venue',
      what: `${closed ? 'Closed' : 'Reopened'} ${tableTitle(table.name)} on ${formatDate(date)}`,
    });
    return {};
  });
