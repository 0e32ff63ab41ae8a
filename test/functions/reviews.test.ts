import { deleteDoc, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { openReports } from '@/lib/api/moderation';
import { readAll } from '@/lib/api/refs';
import { lastVisit, reviewsOf } from '@/lib/api/reviews';
import { standIns } from '../../dev/functions/src/services';
import { adminDb, aPerson, aPlatformAdmin, aVenue, readDoc, readDocs, START, sweep } from '../support';
import { serverWith } from '../support/in-process';
import { aReview } from '../support/social';

const stored = (venue) => () => readDoc(`venues/${venue.id}`);
const activityAt = (venue) =>
  readDocs(adminDb.collection('activity').where('venueId', '==', venue.id)).then((rows) =>
    rows.filter(({ type }) => type === 'reviewed'),
  );

test('the rating follows every write, edit and deletion', async () => {
  const venue = await aVenue({ tables: 3 });
  const [{ ref, author }] = await Promise.all(
    [5, 4, 4].map((stars, index) => aReview(venue, stars, { table: venue.tables[index] })),
  );
  await expect
    .poll(stored(venue))
    .toMatchObject({ ratingAvg: 13 / 3, ratingCount: 3, ratingSpread: [0, 0, 0, 2, 1] });
  expect(await readAll(reviewsOf(author.db, venue.id))).toHaveLength(3);
  expect(await readAll(lastVisit(author.db, author.uid, venue.id))).toMatchObject([{ id: ref.id }]);

  await updateDoc(ref, { stars: 1 });
  await expect.poll(stored(venue)).toMatchObject({ ratingAvg: 3 });
  await deleteDoc(ref);
  await expect.poll(stored(venue)).toMatchObject({ ratingAvg: 4, ratingCount: 2 });
  await expect.poll(() => activityAt(venue)).toHaveLength(2);
});

test('a trigger delivered twice changes nothing, and the sweep mends a wrong rating', async () => {
  const venue = await aVenue();
  const { ref, author } = await aReview(venue, 5);
  await expect.poll(() => readDoc(ref.path)).toMatchObject({ authorName: author.displayName });
  const state = () => Promise.all([stored(venue)(), readDoc(ref.path), activityAt(venue)]);
  const once = await state();

  const { functions } = serverWith({ ...standIns, clock: { now: () => START } });
  const data = { before: new Map(), after: await adminDb.doc(ref.path).get() };
  await functions.reviewWritten.run({ params: { id: ref.id }, data });
  expect(await state()).toEqual(once);

  await adminDb.doc(`venues/${venue.id}`).update({ ratingAvg: 1, ratingSpread: [1, 0, 0, 0, 0] });
  await adminDb.doc(`ratingChecks/${venue.id}`).update({ dueAt: 0 });
  await sweep();
  expect(await state()).toEqual(once);
});

test('a platform admin hides a reported review, person or venue, or dismisses the report', async () => {
  const [venue, reporter, moderator] = await Promise.all([aVenue(), aPerson(), aPlatformAdmin()]);
  const { ref, review, author } = await aReview(venue, 1);
  await expect.poll(stored(venue)).toMatchObject({ ratingCount: 1 });
  const queue = async () =>
    (await readAll(openReports(moderator.db))).filter((each) => each.reporterId === reporter.uid);
  async function resolve(kind, targetId, action) {
    await reporter.call('sendReport', { kind, targetId, reason: 'Abusive' });
    await moderator.call('resolveReport', { reportId: (await queue())[0].id, action });
  }

  await resolve('review', ref.id, 'dismiss');
  expect(await readDoc(ref.path)).toMatchObject({ stars: 1 });
  await resolve('review', ref.id, 'hide');
  await expect.poll(stored(venue)).toMatchObject({ ratingCount: 0 });
  await expect(setDoc(ref, review)).rejects.toMatchObject({ code: 'permission-denied' });

  await resolve('person', author.uid, 'hide');
  expect(await readDoc(`users/${author.uid}`)).toMatchObject({
    displayName: 'Banquette guest',
    photoUrl: null,
  });
  await resolve('venue', venue.id, 'hide');
  expect([(await stored(venue)()).status, await queue()]).toEqual(['suspended', []]);
});
