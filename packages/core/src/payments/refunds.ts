import type { Payment } from './schema';

/** What the payer is out of pocket once every promised refund has gone through. */
export function outOfPocketCents(payment: Pick<Payment, 'paidAt' | 'amountCents' | 'refunds'>): number {
  if (payment.paidAt === null) return 0;
  return payment.refunds.reduce((left, refund) => left - refund.amountCents, payment.amountCents);
}

/** The money arrived after its hold had ended, so it bought nothing and goes back. */
export function cameTooLate(payment: Pick<Payment, 'refunds'>): boolean {
  return payment.refunds.some((refund) => refund.cause === 'late');
}
