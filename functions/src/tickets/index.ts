import type { Feature } from '../kernel/feature';
import { releaseTickets, returnTickets, sweepTicketHolds } from './giveBack';
import { holdTickets, holdTicketsReads } from './holdTickets';
import { ticketsPayable } from './lifecycle';
import { followEvent, forgetHolder } from './reactions';
import { claimTransfer, createTransfer, getTransfer, withdrawTransfer } from './transfer';

declare module '../kernel/facts' {
  interface Facts {
    ticketsPaid: { ticketId: string };
    ticketsCalledOff: { ticketId: string };
    /** `at` tells one change of a ticket from the next. */
    ticketsRescheduled: { ticketId: string; at: number };
    ticketClaimed: { ticketId: string; senderId: string; at: number };
  }
}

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
