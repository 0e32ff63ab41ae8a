import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { afterFailure, afterSend, lockedUntil, type Attempts } from '@banquette/core/auth/attempts';
import type { Contact } from '@banquette/core/auth/contact';
import { SIGN_IN_CODE_LENGTH } from '@banquette/core/auth/schema';
import type { Reason } from '@banquette/core/contract';
import { DAY, MINUTE } from '@banquette/core/shared/dates';
import { formatCount } from '@banquette/core/shared/format';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { Context } from '../kernel/context';
import { derivedId, randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';

type StoredAttempts = Attempts & { purgeAt: Timestamp };

function attemptsRef(contact: Contact): DocumentReference<StoredAttempts> {
  return collection<StoredAttempts>('signInCodes').doc(derivedId(contact.value));
}

function hashOf(code: string, salt: string): Buffer {
  return createHmac('sha256', salt).update(code).digest();
}

async function readUnlocked(work: Work, contact: Contact): Promise<Attempts | null> {
  const [attempts = null] = await work.peek(attemptsRef(contact));
  const retryAt = attempts && lockedUntil(attempts, work.now);
  if (!retryAt) return attempts;
  const wait = formatCount(Math.ceil((retryAt - work.now) / MINUTE), 'minute');
  return refuse('locked-out', { retryAt, message: `Too many wrong codes. Ask for a new one in ${wait}.` });
}

function save(work: Work, contact: Contact, attempts: Attempts): void {
  work.set(attemptsRef(contact), { ...attempts, purgeAt: Timestamp.fromMillis(work.now + DAY) });
}

/** Makes the contact's one live code, and keeps only its salted hash. */
export function issueSignInCode(context: Context, contact: Contact): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomId();
  const secret = { salt, hash: hashOf(code, salt).toString('hex') };
  return transact(context, async (work) => {
    const attempts = afterSend(await readUnlocked(work, contact), secret, work.now);
    if (!attempts)
      refuse('rate-limited', { message: 'Too many codes this hour. Use the last one, or try later.' });
    save(work, contact, attempts);
    return code;
  });
}

/**
 * Runs `act` if the code is right, and uses the code up in the same commit. When `act` gives a reason to refuse,
 * the code stays good. Every answer waits for its own commit, so guesses sent at once are judged one by one.
 */
export async function redeemCode<Result extends object>(
  context: Context,
  { contact, code }: { contact: Contact; code: string },
  act: (work: Work) => Promise<Result | Reason>,
): Promise<Result> {
  const outcome = await transact(context, async (work): Promise<Result | Reason> => {
    const attempts = await readUnlocked(work, contact);
    if (!attempts || attempts.code.expiresAt <= work.now) return 'invalid-code';
    if (!timingSafeEqual(hashOf(code, attempts.code.salt), Buffer.from(attempts.code.hash, 'hex'))) {
      save(work, contact, afterFailure(attempts, work.now));
      return 'invalid-code';
    }
    const result = await act(work);
    if (typeof result === 'string') save(work, contact, attempts);
    else work.delete(attemptsRef(contact));
    return result;
  });
  return typeof outcome === 'string' ? refuse(outcome) : outcome;
}
