import { CODE_LIFE_MINUTES } from '@banquette/core/auth/attempts';
import type { Contact } from '@banquette/core/auth/contact';
import { DEFAULT_CITY } from '@banquette/core/shared/cities';
import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { accountOf } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { claimContact, createAccount, userIdOf } from './accounts';
import { issueSignInCode, redeemCode } from './codes';

async function contactOf(input: { contact: string; country?: string }): Promise<Contact> {
  // The tables of phone numbers are large, and no other call needs them.
  const { parseContact } = await import('@banquette/core/auth/contact');
  const parsed = parseContact(input.contact, input.country);
  return parsed.ok ? parsed : refuse('invalid-input', { field: 'contact', message: parsed.message });
}

export const requestCode: Handler<'requestCode'> = async (input, call) => {
  const contact = await contactOf(input);
  const channel = contact.kind === 'email' ? call.services.mail : call.services.sms;
  if (!channel) refuse('delivery-not-configured');

  const code = await issueSignInCode(call, contact);
  const message = {
    to: contact.value,
    subject: 'Your Banquette code',
    text: `Your Banquette code is ${code}. It works once, for ${CODE_LIFE_MINUTES} minutes. Never share it.`,
    idempotencyKey: randomId(),
  };
  // The sweep cannot send this later, since the code is stored nowhere. The person asks again.
  await channel.send(message).catch((error: unknown) => {
    logger.error('A sign-in code could not be sent.', error);
    refuse('delivery-failed');
  });
  return { contact: contact.value };
};

export const verifyCode: Handler<'verifyCode'> = async (input, call) => {
  const { code, displayName, homeCity = DEFAULT_CITY } = input;
  const contact = await contactOf(input);
  const { id } = await redeemCode<{ id: string }>(call, { contact, code }, async (work) => {
    const knownId = await userIdOf(work, contact.value);
    if (knownId) return { id: knownId };
    if (!displayName) return 'name-required';
    const person = { id: randomId(), displayName, homeCity };
    createAccount(work, person, contact);
    return person;
  });
  return { token: await getAuth().createCustomToken(id) };
};

export const addContact: Handler<'addContact'> = async (input, call) => {
  const contact = await contactOf(input);
  await redeemCode(call, { contact, code: input.code }, async (work) => {
    const account = await work.need(accountOf(call.userId));
    if (account[contact.kind] !== null) return 'contact-already-set';
    if (await userIdOf(work, contact.value)) return 'contact-taken';
    work.update(accountOf(call.userId), { [contact.kind]: contact.value });
    claimContact(work, call.userId, contact);
    return contact;
  });
  return {};
};
