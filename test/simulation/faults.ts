import { AsyncLocalStorage } from 'node:async_hooks';
import { getFirestore, WriteBatch } from 'firebase-admin/firestore';
import type { Random } from '../../dev/demo/random';
import type { PaymentService } from '../../functions/src/payments/service';

export class Crash extends Error {}

const lives = new AsyncLocalStorage<{ steps: number }>();

function step() {
  const life = lives.getStore();
  if (life && life.steps-- <= 0) throw new Crash('The instance died.');
}

/** Runs `work` on an instance that dies after so many steps: nothing that it tries later reaches anything. */
export function dyingAfter<T>(steps: number, work: () => Promise<T>) {
  return lives.run({ steps }, work);
}

function inSteps<Args extends unknown[], Result>(act: (...args: Args) => Promise<Result>) {
  return async function (this: unknown, ...args: Args) {
    step();
    const result = await act.apply(this, args);
    step();
    return result;
  };
}

/** Puts a step before and after every commit, the payment stand-in's included. */
export function allowCrashes() {
  const db = getFirestore();
  db.runTransaction = inSteps(db.runTransaction) as typeof db.runTransaction;
  WriteBatch.prototype.commit = inSteps(WriteBatch.prototype.commit);
}

/** A provider whose requests and answers get lost now and then. */
export function unreliable(provider: PaymentService, dice: () => Random | null): PaymentService {
  const perhapsLost = () => {
    if (dice()?.chance(0.06)) throw new Error('The provider timed out.');
  };
  const methods = Object.entries(provider).map(([name, method]) => [
    name,
    async (request: unknown) => {
      perhapsLost();
      const answer = await method(request);
      perhapsLost();
      return answer;
    },
  ]);
  return Object.fromEntries(methods);
}
