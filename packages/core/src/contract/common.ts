import * as z from 'zod';
import type { Calls, Reasons } from './define';
import { instantSchema, nothing } from './fields';

export const commonCalls = {
  serverTime: { access: 'anyone', input: nothing, output: z.object({ now: instantSchema }) },
} satisfies Calls;

export const commonReasons = {
  'signed-out': 'Sign in to continue.',
  'not-allowed': 'You do not have access to this.',
  'invalid-input': 'Something in that is not right. Check it and try again.',
  'not-found': 'We could not find that. It may have been removed.',
  'rate-limited': 'That was too many tries. Wait a few minutes, then try again.',
  busy: 'We are very busy right now. Try again.',
  'delivery-not-configured': 'Messages cannot be sent yet: no mail or SMS service is set up.',
} satisfies Reasons;
