import { slotState } from '@banquette/core/booking/availability';
import { arrivalAt, bookingProblem } from '@banquette/core/booking/terms';
import type { ParsedInput } from '@banquette/core/contract';
import { venueIdOf } from '@banquette/core/contract/fields';
import { nightOf } from '@banquette/core/nights/night';
import { fits } from '@banquette/core/waitlist/line';
import { reservations, tables, venues } from '../kernel/collections';
import type { Call } from '../kernel/context';
import type { FirstReads, Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { lineRef } from '../waitlist/collections';
import { serveLine } from '../waitlist/serveLine';
import { lastHolds, placeHold, readsToRelease } from './holds';
import { slotRef } from './lifecycle';

function holdId({ tableId, requestId }: ParsedInput<'holdTable'>, userId: string): string {
  return `${venueIdOf(tableId)}_${requestedId(userId, requestId)}`;
}

export const holdTableReads: FirstReads<'holdTable'> = (input, userId) => [
  slotRef(input),
  lastHolds().doc(userId),
  ...(input.requestId ? [reservations().doc(holdId(input, userId))] : []),
];

/** The id of the hold, or null when the table fits a guest in line who is not among the `passedOver`. */
function tryHold(input: ParsedInput<'holdTable'>, call: Call, passedOver: string[]): Promise<string | null> {
  return transact(call, async (work) => {
    const { tableId, date, partySize } = input;
    const id = holdId(input, call.userId);

    // All of this came with the access check: in a rush, everyone but the winner is answered from one read.
    const [repeat] = input.requestId ? await work.peek(reservations().doc(id)) : [];
    if (repeat) return id;
    const [slot, last] = await work.peek(slotRef(input), lastHolds().doc(call.userId));
    const ownHold = slot?.state === 'held' && slot.claim === last?.claim;
    const isFree = slotState(slot, work.now) === 'available';
    if (!isFree && !ownHold) refuse('table-unavailable');

    const venueId = venueIdOf(tableId);
    const [venue, table, line] = await work.getAll(
      venues().doc(venueId),
      tables(venueId).doc(tableId),
      lineRef({ venueId, date }),
      ...readsToRelease(last),
    );
    if (!venue || !table) return refuse('not-found');
    const problem = bookingProblem(venue, table, input, work.now);
    if (problem) refuse(problem);
    const ahead = line?.places.filter(({ claim }) => !passedOver.includes(claim)) ?? [];
    if (isFree && ahead.some((wish) => fits(wish, table, date))) return null;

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
    return id;
  });
}

export const holdTable: Handler<'holdTable'> = async (input, call) => {
  const reservationId = await tryHold(input, call, []);
  if (reservationId) return { reservationId };

  // The line has not had its turn, as when a hold has expired and the sweep has yet to run.
  const passedOver = await serveLine(call, { venueId: venueIdOf(input.tableId), date: input.date });
  return { reservationId: (await tryHold(input, call, passedOver)) ?? refuse('table-unavailable') };
};
