import * as z from 'zod';

export const payoutStatusSchema = z.enum(['not_started', 'pending', 'active']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

/** `venues/{venueId}/private/payout`, which exists once a platform admin has set it. It blocks nothing. */
export interface Payout {
  status: PayoutStatus;
}

export const PAYOUT_STATUS_NAMES: Record<PayoutStatus, string> = {
  not_started: 'Not started',
  pending: 'Pending',
  active: 'Active',
};

export interface Takings {
  collectedCents: number;
  refundedCents: number;
  owedCents: number;
}

/** From the sums over a venue's paid payments. A refund counts from the moment that it is promised. */
export function takingsOf(sums: {
  amountCents: number;
  refundedCents: number;
  refundingCents: number;
}): Takings {
  const refundedCents = sums.refundedCents + sums.refundingCents;
  return { collectedCents: sums.amountCents, refundedCents, owedCents: sums.amountCents - refundedCents };
}
