import { existsSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';

export const ROOT = path.resolve(__dirname, '../..');
export const PROJECT_ID = 'demo-banquette';
export const LOOPBACK = '127.0.0.1';

const localSettings = path.join(ROOT, '.env.local');
if (existsSync(localSettings)) process.loadEnvFile(localSettings);

/** Added to every port, so that several checkouts can run side by side. */
export const portOffset = Number(process.env.BANQUETTE_PORT_OFFSET ?? 0);

// Higher offsets reach ports that browsers refuse.
if (!(portOffset >= 0 && portOffset <= 1500 && portOffset % 100 === 0)) {
  console.error('BANQUETTE_PORT_OFFSET must be a multiple of 100, from 0 to 1500.');
  process.exit(1);
}

const { emulators } = firebaseConfig;

/** No two of these end in the same two digits, which is what keeps different offsets from colliding. */
export const ports = {
  app: 8081 + portOffset,
  auth: emulators.auth.port + portOffset,
  firestore: emulators.firestore.port + portOffset,
  websocket: emulators.firestore.websocketPort + portOffset,
  functions: emulators.functions.port + portOffset,
  hub: emulators.hub.port + portOffset,
  logging: emulators.logging.port + portOffset,
  eventarc: emulators.eventarc.port + portOffset,
  tasks: emulators.tasks.port + portOffset,
};

export const appUrl = `http://${LOOPBACK}:${ports.app}`;
export const functionsUrl = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/gateway`;

/** This stack's logs and caches. */
export const stackFolder = path.join(ROOT, '.cache', `stack-${portOffset}`);

/** Points the Admin SDK at the emulators, and keeps Google's auth library from probing for a cloud host. */
export const emulatorEnv = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
