import { REGION } from '@banquette/core/contract/region';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirebase } from '@/lib/services/firebase';

const PROJECT_ID = 'demo-banquette';
const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
const authPort = process.env.EXPO_PUBLIC_AUTH_PORT ?? '9099';
const firestorePort = process.env.EXPO_PUBLIC_FIRESTORE_PORT ?? '8080';
const functionsPort = process.env.EXPO_PUBLIC_FUNCTIONS_PORT ?? '5001';

export const emulators = connectFirebase(
  { projectId: PROJECT_ID, apiKey: 'emulator' },
  `http://${host}:${functionsPort}/${PROJECT_ID}/${REGION}/gateway`,
);
connectAuthEmulator(emulators.auth, `http://${host}:${authPort}`, { disableWarnings: true });
connectFirestoreEmulator(emulators.db, host, Number(firestorePort));
