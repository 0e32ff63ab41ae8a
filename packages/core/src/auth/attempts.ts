import { HOUR, MINUTE } from '../shared/dates';

export const CODE_LIFE_MINUTES = 10;
const MAX_FAILURES = 5;
const LOCK_OUT_MS = 15 * MINUTE;
const SENDS_AN_HOUR = 10;

/** What is known of one contact's tries at signing in, from its first code until a code is used. */
export interface Attempts {
  code: { salt: string; hash: string; expiresAt: number };
  sentAt: number[];
  failures: number;
  lockedAt: number | null;
}

// Spans are measured both ways, so that a clock that is set back cannot stretch a limit.
function isWithin(span: number, then: number, now: number): boolean {
  return Math.abs(now - then) < span;
}

/** When the lock-out ends, or null when there is none. */
export function lockedUntil({ lockedAt }: Attempts, now: number): number | null {
  return lockedAt !== null && isWithin(LOCK_OUT_MS, lockedAt, now) ? lockedAt + LOCK_OUT_MS : null;
}

/** A new code replaces the last and keeps the failures. Null when too many were sent this hour. */
export function afterSend(
  attempts: Attempts | null,
  secret: { salt: string; hash: string },
  now: number,
): Attempts | null {
  const sentAt = attempts?.sentAt.filter((then) => isWithin(HOUR, then, now)) ?? [];
  if (sentAt.length >= SENDS_AN_HOUR) return null;
  return {
    code: { ...secret, expiresAt: now + CODE_LIFE_MINUTES * MINUTE },
    sentAt: [...sentAt, now],
    failures: attempts?.failures ?? 0,
    lockedAt: null,
  };
}

/** The fifth failure ends the code and starts the lock-out, after which the count begins again. */
export function afterFailure(attempts: Attempts, now: number): Attempts {
  const failures = attempts.failures + 1;
  if (failures < MAX_FAILURES) return { ...attempts, failures };
  return { ...attempts, code: { ...attempts.code, expiresAt: 0 }, failures: 0, lockedAt: now };
}
