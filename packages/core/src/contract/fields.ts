import * as z from 'zod';
import { MAX_CENTS } from '../shared/money';

/** Safe as one segment of a Firestore path, which reserves ids that start and end with "__". */
export const idSchema = z.string().regex(/^[A-Za-z0-9-][\w-]{0,199}$/, 'That is not a valid id.');

/** Has no underscore, so that it can open the id of whatever the venue owns. */
export const venueIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,60}$/, 'That is not a valid venue id.');

/** The ids of tables, reservations, events and tickets are `{venueId}_{rest}`. */
export function venueIdOf(ownedId: string): string {
  return ownedId.replace(/_.*/, '');
}

/** A night, named by the day on which it opens. */
export const dateSchema = z.iso
  .date('Give the date as YYYY-MM-DD.')
  .startsWith('2', 'Give a date in the years 2000 to 2999.');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give the time as HH:mm.');

/** Epoch milliseconds. */
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(2999, 11, 31));

/** An amount in the currency's minor unit. */
export const centsSchema = z
  .int('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(MAX_CENTS, 'That amount is too large.');

/** Relative to the address of the functions, so that stored data names no host. */
export const photoUrlSchema = z.string().regex(/^photo\/[\w-]{1,120}$/, 'That is not an uploaded photo.');

/** Trimmed text that may be empty. An emoji counts as two, as it does in the security rules; zod counts one. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => value.length <= max, `Use at most ${max} characters.`);
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return text(max).min(1, whenEmpty);
}

export const reasonSchema = requiredText(200, 'Give a reason.');

/** Sent again unchanged with a retry, so that the work happens once. */
export const requestIdSchema = z.string().min(1).max(100).optional();

export const nothing = z.object({});
