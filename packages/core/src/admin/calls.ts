import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { nothing, reasonSchema, venueIdSchema } from '../contract/fields';
import { payoutStatusSchema } from '../venues/payout';

const aVenue = z.object({ venueId: venueIdSchema });

export const adminCalls = {
  /** Approves a venue that is in review, or restores a suspended one. */
  publishVenue: { access: 'platform-admin', input: aVenue, output: nothing },
  sendVenueBack: {
    access: 'platform-admin',
    input: aVenue.extend({ reason: reasonSchema }),
    output: nothing,
  },
  suspendVenue: { access: 'platform-admin', input: aVenue.extend({ reason: reasonSchema }), output: nothing },
  setPayoutStatus: {
    access: 'platform-admin',
    input: aVenue.extend({ status: payoutStatusSchema }),
    output: nothing,
  },
} satisfies Calls;

export const adminReasons = {
  'venue-not-submitted': 'This venue has not been submitted for review.',
} satisfies Reasons;
