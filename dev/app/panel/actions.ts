import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallableFromURL } from 'firebase/functions';
import { create } from 'zustand';
import type { Caller } from '@/lib/api/client';
import { whenOnline } from '@/lib/api/when-online';
import { queryClient } from '@/lib/query-client';
import { onAccountChange } from '@/store/account';
import type { DemoLogin } from '../../demo/logins';
import type { SentMessage } from '../../functions/src/sentMessage';
import { emulators } from '../emulators';

function callDev<Output>(name: string, input: object = {}): Promise<Output> {
  const callable = httpsCallableFromURL<object, Output>(
    emulators.functions,
    `${emulators.functionsUrl}/${name}`,
  );
  return whenOnline(async () => (await callable(input)).data);
}

async function lastCode(contact: string): Promise<string> {
  return (await callDev<{ code: string }>('devLastCode', { contact })).code;
}

/** The code that this device last asked for. No mail or SMS really leaves, so the dev bar shows it. */
export const useAskedCode = create<string | null>(() => null);
onAccountChange(() => useAskedCode.setState(null));

export const callShowingCodes: Caller = async (name, input) => {
  const output = await emulators.call(name, input);
  if (name === 'requestCode' && 'contact' in output)
    lastCode(String(output.contact)).then(useAskedCode.setState, console.warn);
  if (name === 'addContact') useAskedCode.setState(null);
  return output;
};

/** Goes the same way as a person does, so a login that was not seeded becomes a new, empty account. */
export async function signInAs({ email: contact, name }: DemoLogin): Promise<void> {
  await emulators.call('requestCode', { contact });
  const { token } = await emulators.call('verifyCode', {
    contact,
    code: await lastCode(contact),
    displayName: name,
  });
  await signInWithCustomToken(emulators.auth, token);
}

export async function sentMessages(): Promise<SentMessage[]> {
  return (await callDev<{ messages: SentMessage[] }>('devMessages')).messages;
}

/** Moves the server's clock, does all that has come due, and refreshes the screens. Null is real time. */
export async function moveClock(now: number | null): Promise<void> {
  await callDev('devSetClock', { now });
  await queryClient.invalidateQueries({ queryKey: ['serverTime'] });
  await callDev('devSweep');
  await queryClient.invalidateQueries();
}
