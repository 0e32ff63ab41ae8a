import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import {
  dateSchema,
  idSchema,
  nothing,
  requestIdSchema,
  timeSchema,
  venueIdSchema,
} from '../contract/fields';
import { eventSchema } from './schema';

const { shape } = eventSchema;

export const eventInputSchema = z
  .object({
    title: shape.title,
    description: shape.description.default(''),
    /** The night. A start in the small hours falls on the next calendar day. */
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    lineup: shape.lineup.default([]),
    flyerUrl: shape.flyerUrl.default(null),
    ticketPriceCents: shape.ticketPriceCents.default(null),
    ticketCap: shape.ticketCap.default(null),
    featured: shape.featured.default(false),
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'The event has to end after it starts.',
  });
export type EventInput = z.output<typeof eventInputSchema>;

export const eventsCalls = {
  /** Creates an event, or replaces the details of `eventId`. Featuring it unfeatures the venue's others. */
  saveEvent: {
    access: 'events',
    input: eventInputSchema.safeExtend({
      venueId: venueIdSchema,
      eventId: idSchema.optional(),
      requestId: requestIdSchema,
    }),
    output: z.object({ eventId: idSchema }),
  },
  /** An event with sales is called off, and everyone is refunded. */
  deleteEvent: { access: 'events', input: z.object({ eventId: idSchema }), output: nothing },
} satisfies Calls;

export const eventsReasons = {
  'event-in-past': 'That time has passed. Pick a later night.',
  'event-on-record': 'This event has taken place and sold tickets, so it stays as it is for your records.',
  'cap-below-sold': 'The cap cannot go below the tickets already sold.',
} satisfies Reasons;
