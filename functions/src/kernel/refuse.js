import { reasons } from '@banquette/core/contract';
import { HttpsError } from 'firebase-functions/https';
const CODES = {
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'not-host': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  busy: 'aborted',
};
/** Ends a call with a named reason. Inside a transaction it also drops every write. */
export function refuse(reason, details = {}) {
  throw new HttpsError(CODES[reason] ?? 'failed-precondition', details.message ?? reasons[reason], {
    ...details,
    reason,
  });
}
