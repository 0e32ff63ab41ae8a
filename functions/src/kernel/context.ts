import type { Reason } from '@banquette/core/contract';
import type { Payment } from '@banquette/core/payments/schema';
import type { User } from '@banquette/core/people/schema';
import type { Role } from '@banquette/core/staff/roles';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Facts } from './facts';
import type { Services } from './services';
import type { Work } from './work';

/** A reaction runs at least once, perhaps twice at the same moment, and again if it throws. */
export type Reactions = { [Kind in keyof Facts]?: (fact: Facts[Kind], context: Context) => Promise<unknown> };

/** What a person owes for something right now. */
export interface Charge extends Pick<Payment, 'amountCents' | 'currency' | 'venueId' | 'venueName' | 'date'> {
  /** Runs in the transaction that creates the payment. */
  onStart?(payment: Payment): void;
  /** Runs in the transaction that records the money, once. */
  onPaid(payment: Payment): Promise<unknown>;
}

/** Prices a reservation or a ticket for a payer, or names why it cannot be paid for any more. */
export type Payable = (work: Work, subjectId: string, userId: string) => Promise<Charge | Reason>;
export type Payables = Partial<Record<Payment['purpose'], Payable>>;

/** What every call, reaction and sweep step works with. */
export interface Context {
  services: Services;
  reactions: Reactions[];
  payables: Payables;
  /** Documents that came with the access check. The first transaction takes them. */
  peeked?: DocumentSnapshot[];
}

/** A call that needs no account. */
export interface OpenCall extends Context {
  now: number;
  userId: string | null;
}

export interface Call extends OpenCall {
  userId: string;
  user: User;
  /** The caller's role, on a call that needs a permission at a venue. */
  role: Role | null;
  /** What the call's `firstReads` asked for, in that order. */
  firstRead: DocumentSnapshot[];
}
