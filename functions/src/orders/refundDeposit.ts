import type { CollectionReference } from 'firebase-admin/firestore';
import * as deposit from '../booking/deposit';
import { collection, reservations } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { auditTab } from './auditTab';

/** One request may refund several payers, so it is remembered by itself. */
const refundRequests = (reservationId: string): CollectionReference<{ amountCents: number }> =>
  collection(`reservations/${reservationId}/refundRequests`);

export const refundDeposit: Handler<'refundDeposit'> = (
  { reservationId, amountCents, reason, requestId },
  call,
) => {
  const requestRef = refundRequests(reservationId).doc(requestedId(call.userId, requestId));
  return transact(call, async (work) => {
    const [repeat, reservation = refuse('not-found')] = await work.getAll(
      requestRef,
      reservations().doc(reservationId),
    );
    if (repeat) return {};

    await deposit.refundDeposit(work, reservation, amountCents, 'venue');
    work.set(requestRef, { amountCents });
    auditTab(work, reservation, {
      actorId: call.userId,
      what: 'Refunded deposit',
      cents: amountCents,
      why: reason,
    });
    return {};
  });
};
