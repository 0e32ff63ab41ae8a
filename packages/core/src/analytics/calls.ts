import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { dateSchema, venueIdSchema } from '../contract/fields';
import type { Report } from './report';
import { rangeSchema } from './schema';

const venueRange = rangeSchema.safeExtend({ venueId: venueIdSchema });

export const analyticsCalls = {
  getAnalytics: { access: 'analytics', input: venueRange, output: z.custom<Report>() },
  /** A part of the file. While `next` is not null, ask again from that night without a header, and join the parts. */
  exportCsv: {
    access: 'analytics',
    input: venueRange.safeExtend({
      kind: z.enum(['bookings', 'orders']),
      withHeader: z.boolean().default(true),
    }),
    output: z.object({ csv: z.string(), next: dateSchema.nullable() }),
  },
} satisfies Calls;

export const analyticsReasons = {} satisfies Reasons;
