import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@banquette/core/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { functionsUrl } from '../../dev/run/settings';
import { derivedId } from '../../functions/src/kernel/ids';
import {
  aVisitor,
  lastCode,
  readDoc,
  refusalDetailsOf,
  refusalOf,
  setClock,
  START,
  uniqueId,
} from '../support';

const visitor = aVisitor();
const anEmail = () => `${uniqueId('guest')}@example.com`;
const aPhone = () => `+1312${randomInt(2_000_000, 10_000_000)}`;
const verify = (contact: string, code: string, displayName = 'Jo Tanaka') =>
  visitor.call('verifyCode', { contact, code, displayName });

async function codeFor(contact: string) {
  await visitor.call('requestCode', { contact });
  return lastCode(contact);
}

async function signIn(contact: string, displayName?: string) {
  const client = aVisitor();
  const { token } = await verify(contact, await codeFor(contact), displayName);
  return { ...client, uid: await client.signIn(token) };
}

it('signs in at the addresses that the functions have when deployed, with no gateway', async () => {
  const [client, contact] = [aVisitor({ address: functionsUrl.replace('/gateway', '') }), anEmail()];
  await client.call('requestCode', { contact });
  const { token } = await client.call('verifyCode', {
    contact,
    code: await lastCode(contact),
    displayName: 'Jo',
  });
  await client.signIn(token);
  expect(await client.call('previewDeletion', {})).toEqual({ bookings: [], tickets: [], soleAdminOf: [] });
});

async function mistype(contact: string, code: string, times: number) {
  for (let tries = 0; tries < times; tries++) {
    expect(await refusalOf(verify(contact, code === '000000' ? '000001' : '000000'))).toBe('invalid-code');
  }
}

beforeEach(() => setClock(START));

describe('signing in', () => {
  it('creates a private account, and keeps its name the next time', async () => {
    const email = anEmail();
    const { uid } = await signIn(` ${email.toUpperCase()}`);
    expect((await signIn(email, 'Another Name')).uid).toBe(uid);
    expect(await readDoc(`users/${uid}`)).toMatchObject({
      displayName: 'Jo Tanaka',
      homeCity: 'chicago',
      privacy: 'private',
    });
    expect(await readDoc(`users/${uid}/private/account`)).toMatchObject({
      email,
      phone: null,
      isPlatformAdmin: false,
    });
  });

  it('asks a new person for a name only once the code is right, and takes the same code again', async () => {
    const contact = anEmail();
    const code = await codeFor(contact);
    await mistype(contact, code, 1);
    expect(await refusalOf(visitor.call('verifyCode', { contact, code }))).toBe('name-required');
    const { token } = await visitor.call('verifyCode', {
      contact,
      code,
      displayName: 'Jo',
      homeCity: 'berlin',
    });
    expect(await readDoc(`users/${await aVisitor().signIn(token)}`)).toMatchObject({ homeCity: 'berlin' });
  });

  it('reads a national number by the country that the form gives, and a code with a space in it', async () => {
    const phone = aPhone();
    expect(await visitor.call('requestCode', { contact: phone.slice(2), country: 'US' })).toEqual({
      contact: phone,
    });
    const spaced = (await lastCode(phone)).replace(/^\d{3}/, '$& ');
    expect(await verify(`\u202a${phone}\u202c`, spaced)).toHaveProperty('token');
  });

  it('answers alike for a contact with an account and one without', async () => {
    const known = anEmail();
    await signIn(known);
    for (const contact of [known, anEmail()]) {
      expect(await refusalDetailsOf(visitor.call('verifyCode', { contact, code: '123456' }))).toEqual({
        reason: 'invalid-code',
      });
      expect(await visitor.call('requestCode', { contact })).toEqual({ contact });
    }
  });

  it('names the field at fault', async () => {
    expect(await refusalDetailsOf(visitor.call('requestCode', { contact: 'jo@' }))).toMatchObject({
      reason: 'invalid-input',
      field: 'contact',
    });
    const fromNowhere = { contact: anEmail(), code: '123456', homeCity: 'atlantis' };
    expect(await refusalDetailsOf(visitor.call('verifyCode', fromNowhere))).toMatchObject({
      field: 'homeCity',
    });
  });
});

describe('a code', () => {
  it('works once, for ten minutes', async () => {
    const [prompt, late] = [anEmail(), anEmail()];
    const [promptCode, lateCode] = [await codeFor(prompt), await codeFor(late)];
    await setClock(START + 9 * MINUTE);
    await verify(prompt, promptCode);
    expect(await refusalOf(verify(prompt, promptCode))).toBe('invalid-code');
    await setClock(START + 11 * MINUTE);
    expect(await refusalOf(verify(late, lateCode))).toBe('invalid-code');
  });

  it('is kept only as a hash with a fresh salt, without its contact', async () => {
    const contact = anEmail();
    const stored = () => readDoc(`signInCodes/${derivedId(contact)}`);
    const code = await codeFor(contact);
    const first = await stored();
    expect(JSON.stringify(first)).not.toMatch(new RegExp(`\\b${code}\\b|${contact}`));
    await codeFor(contact);
    expect((await stored()).code.salt).not.toBe(first.code.salt);
  });

  it('can be asked for straight after using one, many times over', async () => {
    const contact = anEmail();
    for (let round = 0; round < 12; round++)
      expect(await verify(contact, await codeFor(contact))).toHaveProperty('token');
  });
});

describe.each([
  ['time has passed', 1],
  ['the clock is set back', -1],
])('limits end when %s', (_, direction) => {
  it('five failures lock a contact out for 15 minutes, across codes', async () => {
    const contact = anEmail();
    await mistype(contact, await codeFor(contact), 3);
    const code = await codeFor(contact);
    await mistype(contact, code, 2);
    await setClock(START + 14 * MINUTE);
    expect(await refusalOf(verify(contact, code))).toBe('locked-out');
    expect(await refusalOf(codeFor(contact))).toBe('locked-out');

    await setClock(START + direction * 16 * MINUTE);
    expect(await refusalOf(verify(contact, code))).toBe('invalid-code');
    expect(await verify(contact, await codeFor(contact))).toHaveProperty('token');
  });

  it('a contact is sent ten unused codes an hour', async () => {
    const contact = anEmail();
    for (let sends = 0; sends < 10; sends++) await visitor.call('requestCode', { contact });
    expect(await refusalOf(codeFor(contact))).toBe('rate-limited');
    await setClock(direction > 0 ? START + HOUR + MINUTE : START - DAY);
    expect(await verify(contact, await codeFor(contact))).toHaveProperty('token');
  });
});

describe('adding the other contact', () => {
  it('lets the person sign in with either', async () => {
    const person = await signIn(aPhone());
    const contact = anEmail();
    await person.call('addContact', { contact, code: await codeFor(contact) });
    expect(await readDoc(`users/${person.uid}/private/account`)).toMatchObject({ email: contact });
    expect((await signIn(contact)).uid).toBe(person.uid);
  });

  it('needs the code, and takes no contact from another account', async () => {
    const contact = aPhone();
    const [person] = [await signIn(anEmail()), await signIn(contact)];
    expect(await refusalOf(person.call('addContact', { contact, code: '123456' }))).toBe('invalid-code');
    expect(await refusalOf(person.call('addContact', { contact, code: await codeFor(contact) }))).toBe(
      'contact-taken',
    );
  });

  it('replaces nothing', async () => {
    const person = await signIn(anEmail());
    const contact = anEmail();
    expect(await refusalOf(person.call('addContact', { contact, code: await codeFor(contact) }))).toBe(
      'contact-already-set',
    );
  });
});
