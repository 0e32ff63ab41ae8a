import { arrivalsAt, isDoorOpen, outcomeOf } from '@banquette/core/door/admission';
import { UNKNOWN_CODE } from '@banquette/core/door/schema';
import { DAY } from '@banquette/core/shared/dates';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { audit } from '../audit/record';
import { collection, users } from '../kernel/collections';
import type { FirstReads, Handler } from '../kernel/feature';
import { derivedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { codeReads, hasLostTable, lookUp, setHeadcount, unusedPasses } from './codes';

/** Kept for a day, so that a retry after a lost answer is told "admitted" again and lets nobody else in. */
interface Receipt {
  admitted: number;
  purgeAt: Timestamp;
}

function receiptRefs(
  input: { code: string; requestId?: string },
  userId: string,
): DocumentReference<Receipt>[] {
  const { code, requestId } = input;
  return requestId ? [collection<Receipt>('scanReceipts').doc(derivedId(userId, requestId, code))] : [];
}

export const checkInReads: FirstReads<'checkIn'> = (input, userId) => [
  ...codeReads(input),
  ...receiptRefs(input, userId),
];

export const checkIn: Handler<'checkIn'> = (input, call) =>
  transact(call, async (work) => {
    const holder = await lookUp(work, input);
    if (!holder) return UNKNOWN_CODE;
    const { bearer, left } = holder.admission;
    const scan = { admitted: 0, bearer, staffName: null };

    const receipts = receiptRefs(input, call.userId);
    const [repeat] = await work.peek(...receipts);
    if (repeat) return { ...scan, outcome: 'admitted', admitted: repeat.admitted };

    const outcome = outcomeOf(holder.admission, holder.venue, work.now);
    if (outcome === 'already-in' && bearer.checkedInBy) {
      const [staff] = await work.peek(users().doc(bearer.checkedInBy));
      return { ...scan, outcome, staffName: staff?.displayName ?? null };
    }
    if (outcome !== 'admitted') return { ...scan, outcome };
    if (await hasLostTable(work, holder)) return { ...scan, outcome: 'no-show' };

    const kept = input.keepPassSeats ? await unusedPasses(work, holder) : 0;
    const admitted = input.count ?? Math.max(1, left - kept);
    if (admitted > left)
      refuse('too-many-arrivals', { message: `This code admits only ${left} more.`, left });

    const count = bearer.arrivedCount + admitted;
    await setHeadcount(work, holder, count, call.userId);
    for (const ref of receipts) work.create(ref, { admitted, purgeAt: Timestamp.fromMillis(work.now + DAY) });
    const arrivals = arrivalsAt(bearer, count, call.userId, work.now);
    return { ...scan, outcome, admitted, bearer: { ...bearer, ...arrivals } };
  });

export const correctCheckIn: Handler<'correctCheckIn'> = ({ from, to, ...typed }, call) =>
  transact(call, async (work) => {
    const holder = (await lookUp(work, typed)) ?? refuse('not-found');
    const { bearer, night, voided } = holder.admission;
    if (bearer.arrivedCount === to) return {};
    if (voided || bearer.arrivedCount === 0) refuse('wrong-status');
    if (!isDoorOpen(night, holder.venue, work.now)) refuse('night-over');
    if (bearer.arrivedCount !== from) refuse('count-changed');
    if (to > bearer.size || (bearer.kind === 'pass' && to !== from - 1)) refuse('too-many-arrivals');
    if (to === 0 && 'reservation' in holder && holder.reservation.ordersCents > 0) refuse('has-orders');

    await setHeadcount(work, holder, to, call.userId);
    if (to === 0) {
      const what = `Undid a check-in for ${bearer.place}`;
      audit(work, typed.venueId, { actorId: call.userId, topic: 'door', what });
    }
    return {};
  });
