import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { cleanContact, emailSchema } from './email';

export type Contact = { kind: 'email' | 'phone'; value: string };
export type ParsedContact = ({ ok: true } & Contact) | { ok: false; message: string };

function parseEmail(text: string): ParsedContact {
  const email = emailSchema.safeParse(text);
  if (email.success) return { ok: true, kind: 'email', value: email.data };
  return { ok: false, message: email.error.issues.map(({ message }) => message).join(' ') };
}

function parsePhone(text: string, country: string): ParsedContact {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // Most of the world writes 00 for +, whichever country the form has chosen.
  const number = text.replace(/^00/, '+').replace(/^\(\+/, '+(');
  if (!defaultCountry && !number.startsWith('+')) {
    return { ok: false, message: 'Start the number with its country code, like +1 312 555 0142.' };
  }
  const phone = parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  if (phone?.isPossible() && !phone.ext) return { ok: true, kind: 'phone', value: phone.number };
  return { ok: false, message: 'That is not a whole phone number. Check its digits and country.' };
}

/**
 * An e-mail address or a phone number (E.164) in its one stored form. `country` (such as "US") says
 * how to read a number typed without its country code.
 */
export function parseContact(typed: string, country = ''): ParsedContact {
  const text = cleanContact(typed);
  if (text === '') return { ok: false, message: 'Enter your e-mail address or phone number.' };
  return /[@\p{L}]/u.test(text) ? parseEmail(text) : parsePhone(text, country);
}
