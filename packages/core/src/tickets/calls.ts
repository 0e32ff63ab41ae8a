import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { centsSchema, idSchema, nothing, requestIdSchema } from '../contract/fields';
import { MAX_TICKETS_AN_ORDER, ticketPreviewSchema } from './schema';
import { TRANSFER_STATES } from './ticket';

const byTicket = z.object({ ticketId: idSchema });
/** Any text passes, so that a mistyped link is told apart as `transfer-unknown`. */
const byLink = z.object({ transferToken: z.string().max(200, 'That is not a ticket link.') });

export const ticketsCalls = {
  /** Holds stock for ten minutes, and releases the buyer's hold before. `startPayment` comes next. */
  holdTickets: {
    access: 'signed-in',
    input: z.object({
      eventId: idSchema,
      qty: z
        .int('Give the quantity as a whole number.')
        .min(1, 'Choose at least one ticket.')
        .max(MAX_TICKETS_AN_ORDER, `An order has at most ${MAX_TICKETS_AN_ORDER} tickets.`),
      requestId: requestIdSchema,
    }),
    output: byTicket,
  },
  /** Backing out of Checkout. It leaves tickets that have been paid for meanwhile alone. */
  releaseTickets: { access: 'signed-in', input: byTicket, output: nothing },
  /** Gives unused tickets back while their venue is suspended. */
  returnTickets: { access: 'signed-in', input: byTicket, output: z.object({ refundedCents: centsSchema }) },
  /** Asking again gives the same link, until it is withdrawn or claimed. */
  createTransfer: { access: 'signed-in', input: byTicket, output: byLink },
  withdrawTransfer: { access: 'signed-in', input: byTicket, output: nothing },
  getTransfer: {
    access: 'anyone',
    input: byLink,
    output: z.object({ state: z.enum(TRANSFER_STATES), ticket: ticketPreviewSchema.nullable() }),
  },
  claimTransfer: { access: 'signed-in', input: byLink, output: byTicket },
} satisfies Calls;

export const ticketsReasons = {
  'no-tickets': 'This event sells no tickets.',
  'sales-ended': 'This event has ended.',
  'sold-out': 'This event is sold out.',
  'too-few-tickets': 'There are not that many tickets left.',
  'event-called-off': 'This event was called off.',
  'tickets-final': 'Tickets are not refunded while the event is going ahead.',
  'ticket-spent': 'This ticket has been used or refunded, or its event is over.',
  'transfer-unknown': 'This ticket link is not right. Check that all of it was copied.',
  'transfer-claimed': 'Someone has already claimed this ticket.',
  'transfer-withdrawn': 'The sender has taken this link back.',
} satisfies Reasons;
