import { sumOf } from '../shared/money';
import type { Payment, Refund } from './schema';

/** What the payer is out of pocket once every promised refund has gone through. */
export function outOfPocketCents(payment: Pick<Payment, 'paidAt' | 'amountCents' | 'refunds'>): number {
  if (payment.paidAt === null) return 0;
  return payment.refunds.reduce((left, refund) => left - refund.amountCents, payment.amountCents);
}

/** The money arrived after its hold had ended, so it bought nothing and goes back. */
export function cameTooLate(payment: Pick<Payment, 'refunds'>): boolean {
  return payment.refunds.some((refund) => refund.cause === 'late');
}

/** The fields of a paid payment that follow from its refunds. */
export function withRefunds(
  { amountCents }: Pick<Payment, 'amountCents'>,
  refunds: Refund[],
): Pick<Payment, 'refunds' | 'refundedCents' | 'refundingCents' | 'status'> {
  const total = (status: Refund['status']): number =>
    sumOf(refunds, (refund) => (refund.status === status ? refund.amountCents : 0));
  const refundedCents = total('succeeded');
  const status = refundedCents === amountCents ? 'refunded' : 'succeeded';
  return { refunds, refundedCents, refundingCents: total('pending'), status };
}
