import * as z from 'zod';

/** The longest address that mail can carry, and so the longest contact. */
export const CONTACT_MAX = 254;

/** Pasted contacts often carry direction marks and full-width characters that nobody can see. */
export function cleanContact(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^(mailto|tel):/, '');
}

/** An e-mail address in its one stored form: " Door@Example.com" is door@example.com. */
export const emailSchema = z
  .string()
  .overwrite(cleanContact)
  .max(CONTACT_MAX, { error: `Use at most ${CONTACT_MAX} characters.`, abort: true })
  .check(z.email('Enter an e-mail address like name@example.com.'));
