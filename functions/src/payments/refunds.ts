import { outOfPocketCents, withRefunds } from '@banquette/core/payments/refunds';
import type { Refund } from '@banquette/core/payments/schema';
import { payments } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { providerOf } from './provider';

/** Records a refund as pending. The provider is asked after the commit, until it agrees. */
export async function promiseRefund(
  work: Work,
  paymentId: string,
  amountCents: number,
  cause: Refund['cause'],
): Promise<void> {
  if (amountCents === 0) return;
  const ref = payments().doc(paymentId);
  const payment = await work.need(ref);
  if (amountCents > outOfPocketCents(payment)) refuse('refund-too-large');

  const id = String(payment.refunds.length + 1);
  const refund: Refund = { id, amountCents, cause, status: 'pending', attempt: 0, createdAt: work.now };
  work.update(ref, withRefunds(payment, [...payment.refunds, refund]));
  work.emit({ kind: 'refundPromised', paymentId, refundId: id });
}

export async function sendRefund(
  { paymentId, refundId }: Facts['refundPromised'],
  context: Context,
): Promise<void> {
  const ref = payments().doc(paymentId);
  const promised = (await ref.get()).data();
  const asked = promised?.refunds.find(({ id, status }) => id === refundId && status === 'pending');
  if (!promised?.providerRef || !asked) return;

  const { status } = await providerOf(context).refund({
    providerRef: promised.providerRef,
    amountCents: asked.amountCents,
    idempotencyKey: `${paymentId}:refund-${refundId}:${asked.attempt}`,
  });

  if (status !== 'pending') {
    await transact(context, async (work) => {
      const payment = await work.need(ref);
      const refund = payment.refunds.find(({ id }) => id === refundId);
      // Another run may have recorded this answer already.
      if (refund?.status !== 'pending' || refund.attempt !== asked.attempt) return;
      const answered: Refund =
        status === 'failed' ? { ...refund, attempt: refund.attempt + 1 } : { ...refund, status };
      const refunds = payment.refunds.map((each) => (each === refund ? answered : each));
      work.update(ref, withRefunds(payment, refunds));
      if (status === 'succeeded') work.emit({ kind: 'refundSent', paymentId, refundId });
    });
  }
  if (status !== 'succeeded')
    throw new Error(`Refund ${refundId} of ${paymentId}: the provider says ${status}.`);
}
