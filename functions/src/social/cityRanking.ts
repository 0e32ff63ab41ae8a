// A city's week is too much to read for every visitor, so its scores are stored and recounted by the sweep.
import type { User } from '@banquette/core/people/schema';
import { HOUR } from '@banquette/core/shared/dates';
import { RANKING_WINDOW_MS, scoreVenues, type Score } from '@banquette/core/social/ranking';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { SweepStep } from '../kernel/feature';
import { due, forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { activity } from './store';

const STORED_SCORES = 50;

interface StoredRanking {
  /** Null when they counted someone who may no longer be counted. */
  scores: Score[] | null;
  /** When to count again, for activity that has left the week and people who have gone public. */
  dueAt: number | null;
}

const rankings = (): CollectionReference<StoredRanking> => collection('rankings');

/** `ranked` marks whoever has been counted, so that one query finds those who have gone private since. */
const people = (): CollectionReference<User & { ranked?: boolean }> => collection('users');

export function recountCity(context: Context, city: string): Promise<Score[]> {
  return transact(context, async (work) => {
    // Read first: if the scores are voided while we count, this runs again.
    await work.peek(rankings().doc(city));
    const week = activity()
      .where('city', '==', city)
      .where('createdAt', '>', work.now - RANKING_WINDOW_MS);
    const rows = (await week.orderBy('createdAt').get()).docs.map((doc) => doc.data());

    const publicIds = new Set<string>();
    for (const actor of await work.peek(
      ...[...new Set(rows.map((row) => row.actorId))].map((id) => people().doc(id)),
    )) {
      if (actor?.privacy !== 'public') continue;
      publicIds.add(actor.id);
      if (!actor.ranked) work.update(people().doc(actor.id), { ranked: true });
    }
    const counted = rows.filter((row) => publicIds.has(row.actorId));
    const scores = scoreVenues(counted).slice(0, STORED_SCORES);
    work.set(rankings().doc(city), { scores, dueAt: rows.length > 0 ? work.now + HOUR : null });
    return scores;
  });
}

export function voidScores(work: Work, city: string): void {
  work.set(rankings().doc(city), { scores: null, dueAt: work.now });
}

function uncountNewlyPrivate(context: Context): Promise<void> {
  return forEachDoc(people().where('ranked', '==', true).where('privacy', '==', 'private'), ({ ref }) =>
    transact(context, async (work) => {
      const [person] = await work.peek(ref);
      if (!person?.ranked) return;
      const { docs } = await activity().where('actorId', '==', ref.id).select('city').get();
      for (const doc of docs) voidScores(work, doc.get('city'));
      work.update(ref, { ranked: false });
    }),
  );
}

export async function cityScores(context: Context, city: string): Promise<Score[]> {
  await uncountNewlyPrivate(context);
  return (await rankings().doc(city).get()).data()?.scores ?? recountCity(context, city);
}

export const sweepRankings: SweepStep = async (context, now) => {
  await uncountNewlyPrivate(context);
  await forEachDoc(due(rankings(), now), (doc) => recountCity(context, doc.id));
};
