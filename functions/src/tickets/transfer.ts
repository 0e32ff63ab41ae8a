import { cleanToken } from '@banquette/core/party/invite';
import { ticketPreviewSchema, type Ticket, type Transfer } from '@banquette/core/tickets/schema';
import { isUnused, TRANSFER_REFUSALS, transferState } from '@banquette/core/tickets/ticket';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection, tickets } from '../kernel/collections';
import { issueCode, voidCode } from '../kernel/doorCodes';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { heldBy } from './lifecycle';
import { announceClaimed } from './notices';

const transfers = (): CollectionReference<Transfer> => collection('ticketTransfers');

// A link changes only together with its ticket, so the ticket's version guards both and no lock is needed.
async function openTransferOf(work: Work, { id, offered }: Ticket): Promise<Transfer | undefined> {
  if (!offered) return undefined;
  const { docs } = await transfers().where('ticketId', '==', id).where('status', '==', 'open').limit(1).get();
  const [transfer] = await work.peek(...docs.map((doc) => doc.ref));
  return transfer;
}

async function follow(work: Work, link: string): Promise<{ transfer: Transfer; ticket: Ticket }> {
  const ref = transfers().doc(cleanToken(link) || refuse('transfer-unknown'));
  const { ticketId } = (await ref.get()).data() ?? refuse('transfer-unknown');
  const [transfer, ticket] = await work.peek(ref, tickets().doc(ticketId));
  return transfer && ticket ? { transfer, ticket } : refuse('transfer-unknown');
}

export async function withdraw(work: Work, ticket: Ticket): Promise<void> {
  const open = await openTransferOf(work, ticket);
  if (open) work.update(transfers().doc(open.token), { status: 'withdrawn' });
  work.update(tickets().doc(ticket.id), { offered: false });
}

export const createTransfer: Handler<'createTransfer'> = ({ ticketId }, call) =>
  transact(call, async (work) => {
    const ticket = await heldBy(work, ticketId, call.userId);
    if (!isUnused(ticket, work.now)) refuse('ticket-spent');
    const open = await openTransferOf(work, ticket);
    if (open) return { transferToken: open.token };

    const token = randomId();
    work.create(transfers().doc(token), { token, ticketId, status: 'open' });
    work.update(tickets().doc(ticketId), { offered: true });
    return { transferToken: token };
  });

export const withdrawTransfer: Handler<'withdrawTransfer'> = ({ ticketId }, call) =>
  transact(call, async (work) => {
    await withdraw(work, await heldBy(work, ticketId, call.userId));
    return {};
  });

export const getTransfer: Handler<'getTransfer'> = ({ transferToken }, call) =>
  transact(call, async (work) => {
    const { transfer, ticket } = await follow(work, transferToken);
    const state = transferState(transfer, ticket, call.userId, work.now);
    // Parsing drops every field that the preview does not name. A dead link shows nothing of the new holder.
    return {
      state,
      ticket: state === 'open' || state === 'yours' ? ticketPreviewSchema.parse(ticket) : null,
    };
  });

export const claimTransfer: Handler<'claimTransfer'> = ({ transferToken }, call) =>
  transact(call, async (work) => {
    const { transfer, ticket } = await follow(work, transferToken);
    const { id, venueId } = ticket;
    const state = transferState(transfer, ticket, call.userId, work.now);
    if (state === 'yours') return { ticketId: id };
    if (state !== 'open') refuse(TRANSFER_REFUSALS[state]);

    voidCode(work, venueId, ticket.code);
    work.update(tickets().doc(id), {
      userId: call.userId,
      holderName: call.user.displayName,
      code: issueCode(work, venueId, { kind: 'ticket', id }),
      offered: false,
      transferred: true,
    });
    work.update(transfers().doc(transfer.token), { status: 'claimed' });
    await announceClaimed(work, ticket, call.user);
    return { ticketId: id };
  });
