import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { nothing, reasonSchema, requestIdSchema, venueIdSchema } from '../contract/fields';
import { refundConsentSchema } from '../floorplan/calls';
import { newVenueSchema, settingsSchema } from './settings';

export const venuesCalls = {
  createVenue: {
    access: 'signed-in',
    input: newVenueSchema.extend({ requestId: requestIdSchema }),
    output: z.object({ venueId: venueIdSchema }),
  },
  /** A setting that is left out stays as it is. */
  updateVenue: {
    access: 'settings',
    input: settingsSchema
      .partial()
      .extend({ venueId: venueIdSchema, refund: refundConsentSchema.optional() }),
    output: nothing,
  },
  submitVenue: { access: 'settings', input: z.object({ venueId: venueIdSchema }), output: nothing },
  /** For good: every booking and ticket still to come is refunded. Guests are told the reason. */
  closeVenue: {
    access: 'settings',
    input: z.object({ venueId: venueIdSchema, reason: reasonSchema }),
    output: nothing,
  },
} satisfies Calls;

export const venuesReasons = {
  'venue-incomplete': 'The venue still needs opening hours and at least one table.',
  'wrong-venue-status': 'The status of the venue has changed, so that is no longer possible.',
  'closed-for-good': 'This venue has closed for good.',
  'currency-fixed':
    'The venue has bookings or payments in its currency, so it cannot move to a city with another.',
} satisfies Reasons;
