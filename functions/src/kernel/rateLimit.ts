import { countUse, type RateLimit, type RateWindow } from '@banquette/core/contract/rate';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { collection } from './collections';
import { derivedId } from './ids';
import { refuse } from './refuse';
import type { Work } from './work';

export function rateRef(action: string, who: string): DocumentReference<RateWindow & { purgeAt: Timestamp }> {
  return collection<RateWindow & { purgeAt: Timestamp }>('rateLimits').doc(derivedId(action, who));
}

/** Counts one use of an action by someone, or refuses with `rate-limited`. */
export async function limitRate(work: Work, action: string, who: string, limit: RateLimit): Promise<void> {
  const ref = rateRef(action, who);
  const [before] = await work.peek(ref);
  const window = countUse(before, limit, work.now) ?? refuse('rate-limited');
  work.set(ref, { ...window, purgeAt: Timestamp.fromMillis(window.startedAt + limit.perMs) });
}
