import { applyRate } from '../shared/money';

type Rates = { servicePercent: number; taxPercent: number };

export type BillTerms = Rates & {
  minSpendCents: number;
  /** What was ordered, without voids and comps. */
  ordersCents: number;
  /** The deposit less whatever was refunded of it. */
  depositHeldCents: number;
};

export type Bill = {
  ordersCents: number;
  /** What is left to the minimum spend. It is not the amount to pay. */
  balanceCents: number;
  serviceCents: number;
  taxCents: number;
  /** Orders, the balance, service and tax. */
  totalCents: number;
  depositHeldCents: number;
  /** The total less the deposit: what the party pays at the table. */
  toCollectCents: number;
};

export function billOf(terms: BillTerms): Bill {
  const { ordersCents, depositHeldCents } = terms;
  const spendCents = Math.max(ordersCents, terms.minSpendCents);
  const serviceCents = applyRate(spendCents, terms.servicePercent);
  const taxCents = applyRate(spendCents, terms.taxPercent);
  const totalCents = spendCents + serviceCents + taxCents;
  return {
    ordersCents,
    balanceCents: spendCents - ordersCents,
    serviceCents,
    taxCents,
    totalCents,
    depositHeldCents,
    toCollectCents: Math.max(0, totalCents - depositHeldCents),
  };
}

/** The minimum with service and tax, for each of the party. Rounded up, so it is never understated. */
export function allInEach(terms: Rates & { minSpendCents: number }, partySize: number): number {
  return Math.ceil(billOf({ ...terms, ordersCents: 0, depositHeldCents: 0 }).totalCents / partySize);
}
