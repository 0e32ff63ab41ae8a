import { countUse } from '@banquette/core/contract/rate';
import { MINUTE } from '@banquette/core/shared/dates';
import { collection, reservations } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import { markCancelled, openReservation, slotRef } from './lifecycle';
const HOLD_RATE = { max: 120, perMs: 10 * MINUTE };
export const lastHolds = () => collection('lastHolds');
/** What `placeHold` reads to release the hold before, for a caller that batches its reads. */
export function readsToRelease(last) {
    return last ? [reservations().doc(last.id), slotRef(last)] : [];
}
/** Holds a table for a guest, and releases the one that they held before. */
export async function placeHold(work, request) {
    const ref = lastHolds().doc(request.hostId);
    const [last] = await work.peek(ref);
    const rate = countUse(last?.rate, HOLD_RATE, work.now) ?? refuse('rate-limited');
    const before = last && (await work.get(reservations().doc(last.id)));
    if (before?.status === 'held')
        await markCancelled(work, before, { cause: 'released' });
    const hold = await openReservation(work, { ...request, status: 'held' });
    work.set(ref, { id: hold.id, date: hold.date, tableId: hold.tableId, claim: hold.claim, rate });
    return hold;
}
