import { randomBytes } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentData, type Query } from 'firebase-admin/firestore';
import { emulatorEnv, PROJECT_ID } from '../../dev/run/settings';

Object.assign(process.env, emulatorEnv);

// Named, so that a test can also import server code that makes the default app.
const app = initializeApp({ projectId: PROJECT_ID }, 'tests');

/** Firestore with no security rules in the way. */
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);

/** Tests share one database and never wipe it, so whatever they name is unique. */
export function uniqueId(prefix: string) {
  return `${prefix}-${randomBytes(6).toString('hex')}`;
}

export async function readDoc<Data = DocumentData>(path: string) {
  const snapshot = await adminDb.doc(path).get();
  if (!snapshot.exists) throw new Error(`There is no document at ${path}.`);
  return snapshot.data() as Data;
}

export async function readDocs<Data = DocumentData>(query: Query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Data);
}

export async function docExists(path: string) {
  return (await adminDb.doc(path).get()).exists;
}
