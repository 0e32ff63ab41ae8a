import { statusAt } from '@banquette/core/booking/states';
import { reservations } from '../kernel/collections';
import { due, forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { changeStatus, markCancelled, slotRef } from './lifecycle';
/** Expires holds, marks no-shows and completes seated parties at closing. */
export const sweepReservations = (context, now) => forEachDoc(due(reservations(), now), (doc) => transact(context, async (work) => {
    const [reservation] = await work.getAll(doc.ref, slotRef(doc.data()));
    if (!reservation)
        return;
    const status = statusAt(reservation, work.now);
    if (status === reservation.status)
        return;
    if (status === 'cancelled')
        await markCancelled(work, reservation, { cause: 'expired' });
    else
        await changeStatus(work, reservation, status);
}));
