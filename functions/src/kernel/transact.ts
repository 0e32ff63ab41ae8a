import { setTimeout as sleep } from 'node:timers/promises';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import type { Context } from './context';
import { recordEffects, runEffects } from './effects';
import { refuse } from './refuse';
import { Work } from './work';

const MAX_TRIES = 60;
const LONGEST_PAUSE_MS = 500;

/** How a commit says that a document read without a lock has changed. `GrpcStatus` loads gRPC when first read. */
function saysChanged(code: GrpcStatus): boolean {
  return [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(code);
}

/**
 * Runs `body` in one transaction, then the reactions to the facts that it emitted. `body` may run several
 * times, so it touches nothing but `work`: no provider is called from it.
 */
export async function transact<T>(context: Context, body: (work: Work) => Promise<T>): Promise<T> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    let committing = false;
    try {
      const { result, effects } = await getFirestore().runTransaction(async (transaction) => {
        committing = false;
        const work = new Work(transaction, context.services.clock.now(), context.peeked?.splice(0) ?? []);
        const result = await body(work);
        const effects = recordEffects(work);
        work.flush();
        committing = true;
        return { result, effects };
      });
      if (effects.length > 0) await runEffects(context, effects);
      return result;
    } catch (error) {
      const { code, message } = error as { code: GrpcStatus; message: string };
      if (code === GrpcStatus.ABORTED) break;
      // The SDK sends a read that lost a deadlock again, and is then told that its transaction has closed.
      const closed = code === GrpcStatus.INVALID_ARGUMENT && /transaction/i.test(message);
      if (!closed && !(committing && saysChanged(code))) throw error;
      // The first loss usually has its answer in the new value. Later ones spread out.
      if (tries > 0) await sleep(Math.random() * Math.min(LONGEST_PAUSE_MS, 20 * 2 ** tries));
    }
  }
  return refuse('busy');
}
