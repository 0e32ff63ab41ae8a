// The one place where a reservation changes, so that its slot and its due time are always in step.
import { slotId, slotState } from '@banquette/core/booking/availability';
import { draftReservation } from '@banquette/core/booking/draft';
import { canMove, isLive, nextLapse, slotOf } from '@banquette/core/booking/states';
import { venueIdOf } from '@banquette/core/contract/fields';
import { reservations, slots } from '../kernel/collections';
import { issueCode } from '../kernel/doorCodes';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
export function slotRef({ date, tableId }) {
    return slots(venueIdOf(tableId)).doc(slotId(date, tableId));
}
/** Takes a table for a night, or refuses with `table-unavailable`. An expired hold on it ends here. */
export async function claimSlot(work, slot) {
    const [before] = await work.peek(slotRef(slot));
    if (slotState(before, work.now) !== 'available')
        refuse('table-unavailable');
    work.set(slotRef(slot), slot);
    if (!before)
        return;
    // No lock is taken, so a crowd after one expired hold does not queue on its reservation.
    const { docs } = await reservations().where('claim', '==', before.claim).select().limit(1).get();
    for (const expired of await work.peek(...docs.map((doc) => reservations().doc(doc.id)))) {
        if (expired?.status === 'held')
            await markCancelled(work, expired, { cause: 'expired' });
    }
}
/** Frees a table, unless it has passed to someone else. */
export async function releaseSlot(work, { date, tableId, claim }) {
    const ref = slotRef({ date, tableId });
    if ((await work.get(ref))?.claim !== claim)
        return;
    work.delete(ref);
    work.emit({ kind: 'tableFreed', venueId: venueIdOf(tableId), date, tableId });
}
function save(work, before, changes) {
    const dueAt = nextLapse({ ...before, ...changes })?.at ?? null;
    work.update(reservations().doc(before.id), { ...changes, dueAt });
    work.emit({ kind: 'nightChanged', venueId: before.venueId, date: before.date });
    return { ...before, ...changes, dueAt };
}
/** Changes what leaves the status and the table alone. */
export const amendReservation = save;
export async function openReservation(work, request) {
    const checkinCode = issueCode(work, request.venue.id, { kind: 'reservation', id: request.id });
    const reservation = draftReservation(request, { claim: randomId(), checkinCode }, work.now);
    await claimSlot(work, slotOf(reservation));
    work.create(reservations().doc(reservation.id), reservation);
    work.emit({ kind: 'nightChanged', venueId: reservation.venueId, date: reservation.date });
    return reservation;
}
/** Refuses with `wrong-status` when core does not allow the move. */
export async function changeStatus(work, before, status, changes = {}) {
    if (!canMove(before, status, work.now))
        refuse('wrong-status', { status: before.status });
    const after = save(work, before, { ...changes, status, holdExpiresAt: null });
    if (!isLive(status))
        await releaseSlot(work, before);
    else if (!isLive(before.status))
        await claimSlot(work, slotOf(after));
    else if (before.status === 'held') {
        if ((await work.get(slotRef(before)))?.claim !== before.claim)
            refuse('hold-expired');
        work.set(slotRef(after), slotOf(after));
        work.emit({ kind: 'reservationConfirmed', reservationId: after.id });
    }
    return after;
}
/** Ends a reservation and moves no money. `cancelAndRefund` does both. */
export function markCancelled(work, before, { cause, reason = null, refundedCents = 0 }) {
    if (before.status !== 'held')
        work.emit({ kind: 'reservationCancelled', reservationId: before.id });
    else if (before.paymentId)
        work.emit({ kind: 'paymentAbandoned', paymentId: before.paymentId });
    return changeStatus(work, before, 'cancelled', {
        cancellation: { cause, reason, refundedCents, at: work.now },
    });
}
/** Moves a live reservation to another table. Its code, orders and prices stay. */
export async function changeTable(work, before, table) {
    if (!isLive(before.status))
        refuse('wrong-status', { status: before.status });
    const claim = randomId();
    const after = save(work, before, { tableId: table.id, tableName: table.name, zone: table.zone, claim });
    await claimSlot(work, slotOf(after));
    await releaseSlot(work, before);
    work.emit({ kind: 'reservationMoved', reservationId: after.id, moveId: claim });
    return after;
}
