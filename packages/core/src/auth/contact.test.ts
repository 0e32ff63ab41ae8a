import { expect, it } from 'vitest';
import { parseContact } from './contact';

it.each([' Door@Example.com', 'mailto:door@example.com', '\u200bdoor@example.com\n'])(
  'reads %j as an address',
  (typed) => {
    expect(parseContact(typed)).toEqual({ ok: true, kind: 'email', value: 'door@example.com' });
  },
);

it.each([
  ['+1 (312) 555-0142', undefined, '+13125550142'],
  ['\u202a+1\u00a0(312)\u00a0555\u20110142\u202c', undefined, '+13125550142'],
  ['(+1) 312.555.0142', 'DE', '+13125550142'],
  ['(312) 555-0142', 'US', '+13125550142'],
  ['0151 23456789', 'DE', '+4915123456789'],
  ['0049 151 23456789', 'US', '+4915123456789'],
])('reads %j in %s as %s', (typed, country, value) => {
  expect(parseContact(typed, country)).toEqual({ ok: true, kind: 'phone', value });
});

it.each([
  ['', 'US', /Enter your e-mail/],
  ['door@example', 'US', /e-mail address like/],
  ['door.example.com', 'US', /e-mail address like/],
  [`${'a'.repeat(250)}@example.com`, 'US', /at most 254/],
  ['312 555 0142', undefined, /country code/],
  ['312 555', 'US', /whole phone number/],
])('says what is wrong with %j', (typed, country, message) => {
  expect(parseContact(typed, country)).toEqual({ ok: false, message: expect.stringMatching(message) });
});
