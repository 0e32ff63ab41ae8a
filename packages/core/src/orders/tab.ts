import type { Reservation } from '../booking/schema';
import { sumOf } from '../shared/money';
import { billOf, type Bill, type BillTerms } from './bill';
import type { Settlement, TabFigures } from './schema';

export interface Tab extends Bill {
  /** The amount to collect, less what has been. Negative when the party has paid too much. */
  outstandingCents: number;
  /** A round or a void after the payment opens the tab again, for the difference. */
  settled: boolean;
}

/** A party has a tab from check-in on. It outlasts closing, for the last round and the payment. */
export function hasTab({ status }: Pick<Reservation, 'status'>): boolean {
  return status === 'checked_in' || status === 'completed';
}

export function tabOf(reservation: BillTerms & Pick<Reservation, 'settlements'>): Tab {
  const bill = billOf(reservation);
  const outstandingCents = bill.toCollectCents - sumOf(reservation.settlements, (paid) => paid.amountCents);
  return { ...bill, outstandingCents, settled: reservation.settlements.length > 0 && outstandingCents === 0 };
}

export function tabFigures(terms: BillTerms): TabFigures {
  const { ordersCents, balanceCents, toCollectCents } = billOf(terms);
  return { ordersCents, balanceCents, toCollectCents };
}

/** "Paid in cash", "Given back by card" */
export function describeSettlement({ method, amountCents }: Settlement): string {
  return `${amountCents < 0 ? 'Given back' : 'Paid'} ${method === 'cash' ? 'in cash' : 'by card'}`;
}
