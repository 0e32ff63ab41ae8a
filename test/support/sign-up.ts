import { uniqueId } from './admin';
import { aVisitor } from './client';
import { lastCode } from './people';

export const anEmail = () => `${uniqueId('person')}@example.com`.toLowerCase();

/** Someone who proved their address with a code, and so can be found by it. */
export async function signUp(email = anEmail(), displayName = 'Jo Tanaka') {
  const client = aVisitor();
  await client.call('requestCode', { contact: email });
  const { token } = await client.call('verifyCode', {
    contact: email,
    code: await lastCode(email),
    displayName,
  });
  return { ...client, uid: await client.signIn(token), email, displayName };
}
