import { slotState } from '@banquette/core/booking/availability';
import type { Reservation, Slot } from '@banquette/core/booking/schema';
import { arrivalAt, bookingProblem } from '@banquette/core/booking/terms';
import type { ParsedInput } from '@banquette/core/contract';
import { venueIdOf } from '@banquette/core/contract/fields';
import { nightOf } from '@banquette/core/nights/night';
import { fits } from '@banquette/core/waitlist/line';
import type { DocumentReference } from 'firebase-admin/firestore';
import { reservations, tables, venues } from '../kernel/collections';
import type { Call } from '../kernel/context';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { DataOf } from '../kernel/work';
import { lineRef } from '../waitlist/collections';
import { serveLine } from '../waitlist/serveLine';
import { lastHolds, placeHold, readsToRelease, type LastHold } from './holds';
import { slotRef } from './lifecycle';

function holdId({ tableId, requestId }: ParsedInput<'holdTable'>, userId: string): string {
  return `${venueIdOf(tableId)}_${requestedId(userId, requestId)}`;
}

/** The table's slot, the guest's latest hold, and what an earlier copy of this request made. */
type Reads = [DocumentReference<Slot>, DocumentReference<LastHold>, ...DocumentReference<Reservation>[]];

export function holdTableReads(input: ParsedInput<'holdTable'>, userId: string): Reads {
  const repeat = input.requestId ? [reservations().doc(holdId(input, userId))] : [];
  return [slotRef(input), lastHolds().doc(userId), ...repeat];
}

function refuseIfTaken([slot, last, repeat]: Readonly<DataOf<Reads>>, now: number): void {
  const isOwn = repeat || (slot?.state === 'held' && slot.claim === last?.claim);
  if (!isOwn && slotState(slot, now) !== 'available') refuse('table-unavailable');
}

/** The id of the hold, or null when the table fits a guest in line who is not among the `passedOver`. */
function tryHold(input: ParsedInput<'holdTable'>, call: Call, passedOver: string[]): Promise<string | null> {
  return transact(call, async (work) => {
    const { tableId, date, partySize } = input;
    const id = holdId(input, call.userId);

    const read = await work.peek(...holdTableReads(input, call.userId));
    refuseIfTaken(read, work.now);
    const [slot, last, repeat] = read;
    if (repeat) return id;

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
    const isFree = slotState(slot, work.now) === 'available';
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
  // In a rush, nearly everyone is answered here, from the access check's read and with no transaction.
  refuseIfTaken(call.firstRead.map((doc) => doc.data()) as DataOf<Reads>, call.now);
  const reservationId = await tryHold(input, call, []);
  if (reservationId) return { reservationId };

  // The line has not had its turn, as when a hold has expired and the sweep has yet to run.
  const passedOver = await serveLine(call, { venueId: venueIdOf(input.tableId), date: input.date });
  return { reservationId: (await tryHold(input, call, passedOver)) ?? refuse('table-unavailable') };
};
