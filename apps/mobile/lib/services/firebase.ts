import { REGION } from '@banquette/core/contract/region';
import { randomUUID } from 'expo-crypto';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL, type Functions } from 'firebase/functions';
import { createCaller, type Caller } from '../api/client';
import { authPersistence } from './auth-persistence';

const CALL_TIMEOUT_MS = 30_000;

export interface FirebaseConnection {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** Where the functions are served, without a final slash. Photo addresses are relative to it. */
  functionsUrl: string;
  call: Caller;
}

export function connectFirebase(
  options: FirebaseOptions,
  functionsUrl = `https://${REGION}-${options.projectId}.cloudfunctions.net`,
): FirebaseConnection {
  const app = initializeApp(options);
  // Before anything else asks for Auth, which would start it without a lasting session.
  const auth = initializeAuth(app, { persistence: authPersistence });
  const functions = getFunctions(app);
  const call = createCaller({
    newRequestId: randomUUID,
    send: async (name, body) => {
      const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`, {
        timeout: CALL_TIMEOUT_MS,
      });
      return (await callable(body)).data;
    },
  });
  return { auth, db: getFirestore(app), functions, functionsUrl, call };
}
