import type { CallName, CallOutput, Contract, ParsedInput } from '@banquette/core/contract';
import type { CallableOptions } from 'firebase-functions/https';
import type { Call, Context, OpenCall, Payables, Reactions } from './context';
import type { AnyRef } from './work';

export type Handler<Name extends CallName> = (
  input: ParsedInput<Name>,
  call: Contract[Name]['access'] extends 'anyone' ? OpenCall : Call,
) => Promise<CallOutput<Name>>;

export type Handlers = { [Name in CallName]: Handler<Name> };

/** Documents to fetch in the access check's round trip, for the handler's first `work.peek`. */
export type FirstReads<Name extends CallName> = (input: ParsedInput<Name>, userId: string) => AnyRef[];

export type SweepStep = (context: Context, now: number) => Promise<unknown>;

/** All that one folder adds to the server. */
export interface Feature {
  calls?: Partial<Handlers>;
  firstReads?: { [Name in CallName]?: FirstReads<Name> };
  options?: { [Name in CallName]?: CallableOptions };
  reactions?: Reactions;
  payables?: Payables;
  sweep?: SweepStep[];
  /** Functions that are not callables: Firestore triggers and HTTP functions. */
  functions?: (context: Context) => Record<string, unknown>;
}
