import type { ReservationRequest } from '@banquette/core/booking/draft';
import type { Reservation } from '@banquette/core/booking/schema';
import { countUse, type RateWindow } from '@banquette/core/contract/rate';
import { MINUTE } from '@banquette/core/shared/dates';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, reservations } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import type { AnyRef, Work } from '../kernel/work';
import { markCancelled, openReservation, slotRef } from './lifecycle';

const HOLD_RATE = { max: 120, perMs: 10 * MINUTE };

/** A guest's latest hold. Every new one rewrites this, which is what keeps them to one at a time. */
export interface LastHold extends Pick<Reservation, 'id' | 'date' | 'tableId' | 'claim'> {
  rate: RateWindow;
}

export const lastHolds = (): CollectionReference<LastHold> => collection('lastHolds');

/** What `placeHold` reads to release the hold before, for a caller that batches its reads. */
export function readsToRelease(last: LastHold | undefined): AnyRef[] {
  return last ? [reservations().doc(last.id), slotRef(last)] : [];
}

/** Holds a table for a guest, and releases the one that they held before. */
export async function placeHold(
  work: Work,
  request: Omit<ReservationRequest, 'status'> & { hostId: string },
): Promise<Reservation> {
  const ref = lastHolds().doc(request.hostId);
  const [last] = await work.peek(ref);
  // An offer from the waitlist is not the guest's doing, and refusing it would stall the line.
  const excused = request.source === 'waitlist' ? last?.rate : undefined;
  const rate = excused ?? countUse(last?.rate, HOLD_RATE, work.now) ?? refuse('rate-limited');

  const before = last && (await work.get(reservations().doc(last.id)));
  if (before?.status === 'held') await markCancelled(work, before, { cause: 'released' });

  const hold = await openReservation(work, { ...request, status: 'held' });
  work.set(ref, { id: hold.id, date: hold.date, tableId: hold.tableId, claim: hold.claim, rate });
  return hold;
}
