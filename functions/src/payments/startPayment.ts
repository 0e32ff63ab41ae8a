import type { ParsedInput } from '@banquette/core/contract';
import { cameTooLate } from '@banquette/core/payments/refunds';
import type { Payment } from '@banquette/core/payments/schema';
import { payments, reservations } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { derivedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { providerOf } from './provider';
import { chargeFor } from './settle';

async function purposeOf(
  work: Work,
  { reservationId }: ParsedInput<'startPayment'>,
  userId: string,
): Promise<Payment['purpose']> {
  if (!reservationId) return 'tickets';
  const { hostId, partyIds } = await work.need(reservations().doc(reservationId));
  if (!partyIds.includes(userId)) refuse('not-allowed');
  return hostId === userId ? 'deposit' : 'share';
}

export const startPayment: Handler<'startPayment'> = (input, call) =>
  transact(call, async (work) => {
    const { userId } = call;
    const { reservationId = null, ticketId = null } = input;
    let ref = payments().doc(derivedId(userId, reservationId, ticketId));
    let [before] = await work.getAll(ref, ...(reservationId ? [reservations().doc(reservationId)] : []));
    // A share that was sent back bought nothing, so the friend pays afresh.
    while (before?.purpose === 'share' && cameTooLate(before)) {
      ref = payments().doc(derivedId(before.id));
      before = await work.get(ref);
    }
    // Money has moved, or may have: `confirmPayment` finds out, even when the hold has ended since.
    if (before && (before.paidAt !== null || before.providerRef)) {
      return { paymentId: ref.id, amountCents: before.amountCents };
    }

    const subject = { purpose: await purposeOf(work, input, userId), userId, reservationId, ticketId };
    const charge = await chargeFor(call, work, subject);
    if (typeof charge === 'string') return refuse(charge);
    const { onStart, onPaid, ...terms } = charge;
    const free = terms.amountCents === 0;
    if (!free) providerOf(call);

    const payment: Payment = {
      ...subject,
      ...terms,
      id: ref.id,
      status: free ? 'succeeded' : 'pending',
      providerRef: null,
      attempt: before?.attempt ?? 0,
      refunds: [],
      refundedCents: 0,
      refundingCents: 0,
      dueAt: null,
      paidAt: free ? work.now : null,
      createdAt: before?.createdAt ?? work.now,
    };
    work.set(ref, payment);
    if (!before) onStart?.(payment);
    if (free) await onPaid(payment);
    return { paymentId: ref.id, amountCents: payment.amountCents };
  });
