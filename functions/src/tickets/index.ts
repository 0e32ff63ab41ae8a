import type { Feature } from '../kernel/feature';
import { releaseTickets, returnTickets, sweepTicketHolds } from './giveBack';
import { holdTickets, holdTicketsReads } from './holdTickets';
import { ticketsPayable } from './lifecycle';
import { followEvent, forgetHolder } from './reactions';
import { claimTransfer, createTransfer, getTransfer, withdrawTransfer } from './transfer';

export const tickets = {
  calls: {
    holdTickets,
    releaseTickets,
    returnTickets,
    createTransfer,
    withdrawTransfer,
    getTransfer,
    claimTransfer,
  },
  firstReads: { holdTickets: holdTicketsReads },
  payables: { tickets: ticketsPayable },
  reactions: { eventChanged: followEvent, accountDeleted: forgetHolder },
  sweep: [sweepTicketHolds],
} satisfies Feature;
