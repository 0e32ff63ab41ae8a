import type { CallInput, CallName, CallOutput, RefusalDetails } from '@banquette/core/contract';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { functionsUrl, LOOPBACK, ports, PROJECT_ID } from '../../dev/run/settings';
import { uniqueId } from './admin';

// The SDK logs every stream that it closes, and every write that a test expects to be denied.
setLogLevel('silent');

/** Someone with the real client SDK who has not signed in. */
export function aVisitor({ address = functionsUrl } = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, uniqueId('client'));
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, LOOPBACK, ports.firestore);

  const callUnchecked = async (name: string, input: unknown) =>
    (await httpsCallableFromURL(functions, `${address}/${name}`)(input)).data;

  return {
    auth,
    db,
    /** For input that the contract's types would not let through, and for the dev entry's calls. */
    callUnchecked,
    call: <Name extends CallName>(name: Name, input: CallInput<Name>) =>
      // As in the app, undefined fields are left out. The SDK would send them as null.
      callUnchecked(name, JSON.parse(JSON.stringify(input))) as Promise<CallOutput<Name>>,
    /** Gives the uid. */
    signIn: async (token: string) => (await signInWithCustomToken(auth, token)).user.uid,
  };
}

/** All that the server said of a refusal. A call that succeeds, or fails with no named reason, throws. */
export function refusalDetailsOf(call: Promise<unknown>) {
  return call.then(
    (output) => {
      throw new Error(`The call was not refused. It answered ${JSON.stringify(output)}.`);
    },
    (error: { details?: RefusalDetails }) => {
      if (!error.details?.reason) throw error;
      return error.details;
    },
  );
}

export async function refusalOf(call: Promise<unknown>) {
  return (await refusalDetailsOf(call)).reason;
}

/** Counts how simultaneous calls ended, as in `{ ok: 1, 'table-unavailable': 49 }`. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const outcomes = await Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        () => refusalOf(call),
      ),
    ),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
