import { slotState } from '@banquette/core/booking/availability';
import { arrivalAt, bookingProblem } from '@banquette/core/booking/terms';
import { venueIdOf } from '@banquette/core/contract/fields';
import { nightOf } from '@banquette/core/nights/night';
import { reservations, tables, venues } from '../kernel/collections';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { lastHolds, placeHold, readsToRelease } from './holds';
import { slotRef } from './lifecycle';
function holdId({ tableId, requestId }, userId) {
    return `${venueIdOf(tableId)}_${requestedId(userId, requestId)}`;
}
export const holdTableReads = (input, userId) => [
    slotRef(input),
    lastHolds().doc(userId),
    ...(input.requestId ? [reservations().doc(holdId(input, userId))] : []),
];
export const holdTable = (input, call) => transact(call, async (work) => {
    const { tableId, date, partySize } = input;
    const id = holdId(input, call.userId);
    // All of this came with the access check: in a rush, everyone but the winner is answered from one read.
    const [repeat] = input.requestId ? await work.peek(reservations().doc(id)) : [];
    if (repeat)
        return { reservationId: id };
    const [slot, last] = await work.peek(slotRef(input), lastHolds().doc(call.userId));
    const ownHold = slot?.state === 'held' && slot.claim === last?.claim;
    if (slotState(slot, work.now) !== 'available' && !ownHold)
        refuse('table-unavailable');
    const venueId = venueIdOf(tableId);
    const [venue, table] = await work.getAll(venues().doc(venueId), tables(venueId).doc(tableId), ...readsToRelease(last));
    if (!venue || !table)
        return refuse('not-found');
    const problem = bookingProblem(venue, table, input, work.now);
    if (problem)
        refuse(problem);
    await placeHold(work, {
        id,
        source: 'app',
        hostId: call.userId,
        hostName: call.user.displayName,
        venue,
        table,
        partySize,
        night: nightOf(venue, date) ?? refuse('venue-closed'),
        arriveAt: arrivalAt(venue, date, input.arriveTime, work.now) ?? refuse('arrival-unavailable'),
    });
    return { reservationId: id };
});
