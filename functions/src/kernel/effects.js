import { HOUR, MINUTE } from '@banquette/core/shared/dates';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { collection } from './collections';
import { derivedId, randomId } from './ids';
import { due, pagesOf, tryEach } from './pages';
/** Until a fact has failed this often, every sweep tries it. */
const EAGER_TRIES = 5;
const effects = () => collection('effects');
/** Stores the facts of a transaction with its writes, and returns those to act on straight after the commit. */
export function recordEffects(work) {
  const distinct = new Map(work.facts.map((fact) => [derivedId(fact), fact]));
  // Equal facts get neighbouring ids, so a page of the sweep reacts to them once.
  const recorded = [...distinct].map(([key, fact]) => ({
    id: `${key}_${randomId()}`,
    fact,
    failures: 0,
    dueAt: 0,
  }));
  for (const effect of recorded) work.set(effects().doc(effect.id), effect);
  // A recount reads a whole night, which no guest or door should wait for.
  return recorded.filter(({ fact }) => fact.kind !== 'nightChanged');
}
async function react(context, fact) {
  let finished = true;
  for (const reactions of context.reactions) {
    const reaction = reactions[fact.kind];
    try {
      await reaction?.(fact, context);
    } catch (error) {
      finished = false;
      logger.warn(`A reaction to ${fact.kind} failed and will run again.`, error);
    }
  }
  return finished;
}
/** Never throws: the commit behind these effects stands, and the sweep finishes what fails here. */
export async function runEffects(context, list) {
  const groups = new Map();
  for (const effect of list) {
    const key = effect.id.replace(/_.*/, '');
    groups.set(key, { fact: effect.fact, same: [...(groups.get(key)?.same ?? []), effect] });
  }
  const errors = await tryEach([...groups.values()], async ({ fact, same }) => {
    const finished = await react(context, fact);
    const batch = getFirestore().batch();
    for (const { id, failures } of same) {
      const wait = Math.min(HOUR, MINUTE * 2 ** (failures - EAGER_TRIES));
      const dueAt = failures < EAGER_TRIES ? 0 : context.services.clock.now() + wait;
      if (finished) batch.delete(effects().doc(id));
      else batch.set(effects().doc(id), { id, fact, failures: failures + 1, dueAt });
    }
    await batch.commit();
  });
  for (const error of errors) logger.warn('An effect could not be closed and will run again.', error);
}
async function runAll(context, query) {
  for await (const docs of pagesOf(query)) {
    await runEffects(
      context,
      docs.map((doc) => doc.data()),
    );
  }
}
export function sweepEffects(context, now) {
  return runAll(context, due(effects(), now));
}
/** Brings a venue's night figures up to date without waiting for the sweep. */
export function catchUpNights(context, venueId) {
  return runAll(
    context,
    effects().where('fact.kind', '==', 'nightChanged').where('fact.venueId', '==', venueId),
  );
}
