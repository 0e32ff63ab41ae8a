import { isLiveHold } from '@banquette/core/booking/states';
import type { ParsedInput } from '@banquette/core/contract';
import { venueIdOf } from '@banquette/core/contract/fields';
import { countUse, type RateWindow } from '@banquette/core/contract/rate';
import { MINUTE } from '@banquette/core/shared/dates';
import { formatCount } from '@banquette/core/shared/format';
import type { Ticket } from '@banquette/core/tickets/schema';
import { holdsTicket, saleProblem, ticketsLeft, withHold, withoutHold } from '@banquette/core/tickets/stock';
import { draftTicket } from '@banquette/core/tickets/ticket';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { collection, events, tickets } from '../kernel/collections';
import type { Call } from '../kernel/context';
import { issueCode, voidCode } from '../kernel/doorCodes';
import type { FirstReads, Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { release } from './lifecycle';
import { stockRef } from './stock';

const HOLD_RATE = { max: 120, perMs: 10 * MINUTE };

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
  tickets().doc(holdId(input, userId)),
];

async function askForStock(
  work: Work,
  ref: DocumentReference<Ticket>,
  { eventId, qty }: ParsedInput<'holdTickets'>,
  { userId, user }: Call,
): Promise<void> {
  const lastRef = lastTicketHolds().doc(userId);
  // These came with the access check, so a buyer who is too late is answered from one read.
  const [event, stored, last, repeat] = await work.peek(
    events().doc(eventId),
    stockRef(eventId),
    lastRef,
    ref,
  );
  if (repeat) return;
  if (!event || !stored) return refuse('not-found');
  const problem = saleProblem(event, work.now);
  if (problem) refuse(problem);

  const stock = withoutHold(stored, last?.ticketId, work.now);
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
  work.create(ref, ticket);
  work.set(lastRef, { ticketId: ref.id, rate });

  // A rewrite commits only on the stock as it was read. That is slow in a crowd, so it is kept for a buyer
  // who gives up a hold for this one, or who needs the room of holds that have expired.
  const hold = { ticketId: ref.id, qty, expiresAt: ticket.holdExpiresAt };
  const needsRewrite = before?.status === 'held' || !holdsTicket(withHold(stored, hold), ref.id);
  if (needsRewrite) work.set(stockRef(eventId), withHold(stock, hold));
  else work.append(stockRef(eventId), 'holds', hold);
}

/** Removes a ticket whose hold landed after others had taken the room, and says whether it did. */
async function dropIfOutrun(work: Work, ref: DocumentReference<Ticket>, eventId: string): Promise<boolean> {
  const [ticket, stock] = await work.peek(ref, stockRef(eventId));
  if (!ticket) return true;
  // A repeat of the request may find its ticket long since granted, paid for or given up.
  const isUndecided = ticket.eventId === eventId && isLiveHold(ticket, work.now) && !ticket.paymentId;
  if (!isUndecided || !stock || holdsTicket(stock, ref.id)) return false;
  work.delete(ref);
  voidCode(work, ticket.venueId, ticket.code);
  return true;
}

export const holdTickets: Handler<'holdTickets'> = async (input, call) => {
  const ref = tickets().doc(holdId(input, call.userId));
  do await transact(call, (work) => askForStock(work, ref, input, call));
  while (await transact(call, (work) => dropIfOutrun(work, ref, input.eventId)));
  return { ticketId: ref.id };
};
