import * as z from 'zod';
import { findCity } from '../shared/cities';
import { CONTACT_MAX } from './email';

export const SIGN_IN_CODE_LENGTH = 6;

/** An e-mail address or a phone number as typed. `parseContact` gives its stored form. */
export const typedContactSchema = z.string().max(2 * CONTACT_MAX, `Use at most ${CONTACT_MAX} characters.`);

/** Pasted codes often come as "123 456". */
export const signInCodeSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/\D/g, ''))
  .length(SIGN_IN_CODE_LENGTH, 'Enter the six-digit code.');

export const citySlugSchema = z.string().refine(findCity, 'Choose a city from the list.');
