import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { nothing } from '../contract/fields';
import { displayNameSchema } from '../people/schema';
import { citySlugSchema, signInCodeSchema, typedContactSchema } from './schema';

const byContact = z.object({
  contact: typedContactSchema,
  /** How to read a phone number without its country code, such as "US". */
  country: z.string().length(2).optional(),
});
const withCode = byContact.extend({ code: signInCodeSchema });

export const authCalls = {
  /** Answers with the contact in its stored form, and in the same way whether or not it has an account. */
  requestCode: { access: 'anyone', input: byContact, output: z.object({ contact: z.string() }) },
  /** A new person who sends no name gets `name-required`, and the code stays good for the second try. */
  verifyCode: {
    access: 'anyone',
    input: withCode.extend({
      displayName: displayNameSchema.or(z.literal('')).optional(),
      homeCity: citySlugSchema.optional(),
    }),
    output: z.object({ token: z.string() }),
  },
  /** Adds the kind of contact that the account lacks, proved by a code from `requestCode`. */
  addContact: { access: 'signed-in', input: withCode, output: nothing },
} satisfies Calls;

export const authReasons = {
  'invalid-code': 'That code is wrong or has expired. Try again, or ask for a new one.',
  'locked-out': 'That was five wrong codes. Wait 15 minutes, then ask for a new one.',
  'name-required': 'Tell us your name to create your account.',
  'delivery-failed': 'We could not send the code. Try again.',
  'contact-taken': 'That contact belongs to another account. Sign in with it to use that account.',
  'contact-already-set': 'Your account already has that kind of contact.',
} satisfies Reasons;
