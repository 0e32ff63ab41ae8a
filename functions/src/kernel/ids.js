import { createHash, randomBytes } from 'node:crypto';
/** 128 random bits: fit for an id, a claim or a link's token. */
export function randomId() {
  return randomBytes(16).toString('hex');
}
/** The same id for the same parts. */
export function derivedId(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
}
/** The id of what a call creates. A repeat of the request arrives at the same document. */
export function requestedId(userId, requestId) {
  return derivedId(userId, requestId ?? randomId());
}
