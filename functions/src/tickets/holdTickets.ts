import type { ParsedInput } from '@banquette/core/contract';
import { venueIdOf } from '@banquette/core/contract/fields';
import { countUse, type RateWindow } from '@banquette/core/contract/rate';
import { MINUTE } from '@banquette/core/shared/dates';
import { formatCount } from '@banquette/core/shared/format';
import { saleProblem, ticketsLeft, withoutHold } from '@banquette/core/tickets/stock';
import { draftTicket } from '@banquette/core/tickets/ticket';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, events, tickets } from '../kernel/collections';
import type { Call } from '../kernel/context';
import { issueCode } from '../kernel/doorCodes';
import type { FirstReads, Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { release } from './lifecycle';
import { stockRef } from './stock';

const HOLD_RATE = { max: 120, perMs: 10 * MINUTE };
/** Everyone who loses a race for the stock still wants some, so trying again at once would only collide again. */
const CROWD_PAUSE_MS = 400;

/** A buyer's latest hold. Every new one rewrites this, which is what keeps them to one at a time. */
export const lastTicketHolds = (): CollectionReference<{ ticketId: string; rate: RateWindow }> =>
  collection('lastTicketHolds');

function holdId({ eventId, requestId }: ParsedInput<'holdTickets'>, userId: string): string {
  return `${venueIdOf(eventId)}_${requestedId(userId, requestId)}`;
}

export const holdTicketsReads: FirstReads<'holdTickets'> = (input, userId) => [
  events().doc(input.eventId),
  stockRef(input.eventId),
  lastTicketHolds().doc(userId),
  ...(input.requestId ? [tickets().doc(holdId(input, userId))] : []),
];

async function takeStock(
  work: Work,
  input: ParsedInput<'holdTickets'>,
  call: Call,
): Promise<{ ticketId: string }> {
  const { eventId, qty } = input;
  const { userId, user } = call;
  const ref = tickets().doc(holdId(input, userId));
  const lastRef = lastTicketHolds().doc(userId);

  // One read for each try, and the first came with the access check.
  const [event, stocked, last, repeat] = await work.peek(
    events().doc(eventId),
    stockRef(eventId),
    lastRef,
    ...(input.requestId ? [ref] : []),
  );
  if (repeat) return { ticketId: ref.id };
  if (!event || !stocked) return refuse('not-found');
  const problem = saleProblem(event, work.now);
  if (problem) refuse(problem);

  const stock = withoutHold(stocked, last?.ticketId, work.now);
  const left = ticketsLeft(stock, work.now);
  if (left === 0) refuse('sold-out', { left });
  if (left < qty) refuse('too-few-tickets', { left, message: `Only ${formatCount(left, 'ticket')} left.` });
  const rate = countUse(last?.rate, HOLD_RATE, work.now) ?? refuse('rate-limited');

  const [before] = last ? await work.peek(tickets().doc(last.ticketId)) : [];
  if (before) await release(work, before);

  const code = issueCode(work, event.venueId, { kind: 'ticket', id: ref.id });
  const ticket = draftTicket(
    event,
    { id: ref.id, userId, holderName: user.displayName, qty, code },
    work.now,
  );
  const hold = { ticketId: ref.id, qty, expiresAt: ticket.holdExpiresAt };
  work.set(stockRef(eventId), { ...stock, holds: [...stock.holds, hold] });
  work.create(ref, ticket);
  work.set(lastRef, { ticketId: ref.id, rate });
  return { ticketId: ref.id };
}

export const holdTickets: Handler<'holdTickets'> = (input, call) =>
  transact(
    call,
    (work) => takeStock(work, input, call),
    () => CROWD_PAUSE_MS,
  );
