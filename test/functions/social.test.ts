import { DAY } from '@banquette/core/shared/dates';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { readAll } from '@/lib/api/refs';
import { blocksBy, bookmarkDoc, bookmarksOf, followsOf, peopleNamed, publicPeopleIn } from '@/lib/api/social';
import { aBooking, aPerson, aVenue, aVisitor, START, sweep } from '../support';
import { aCircle, addActivity, follow } from '../support/social';

const feedOf = async (person, input = {}) => (await person.call('getFeed', input)).items;
const rankingOf = async (person, city = 'chicago') =>
  (await person.call('getRanking', { city })).rows.map(({ venue, count }) => [venue.id, count]);

async function aFollower() {
  const [viewer, friend] = await Promise.all([aPerson(), aPerson({ privacy: 'public' })]);
  await follow(viewer, friend);
  return { viewer, friend };
}

test('followers see a booking and a bookmark, but never the night, time or table', async () => {
  const [{ viewer, friend }, venue] = [await aFollower(), await aVenue()];
  await aBooking(venue, { host: friend });
  const bookmark = bookmarkDoc(friend.db, friend.uid, venue.id);
  await setDoc(bookmark, { userId: friend.uid, venueId: venue.id, createdAt: START + 900 * DAY });
  await expect.poll(() => feedOf(viewer)).toMatchObject([{ type: 'bookmarked' }, { type: 'booked' }]);

  const [bookmarked, booked] = await feedOf(viewer);
  expect(bookmarked.createdAt).toBeLessThan(START + DAY);
  expect(Object.keys(booked).sort()).toEqual(['actor', 'createdAt', 'id', 'type', 'venue']);
  expect(await feedOf(await aPerson(), { actorId: friend.uid })).toEqual([]);
  expect(await readAll(bookmarksOf(friend.db, friend.uid))).toHaveLength(1);
  await deleteDoc(bookmark);
  await expect.poll(() => feedOf(viewer)).toHaveLength(1);
});

test('going private hides past activity from the very next read, everywhere', async () => {
  const [{ viewer, friend }, venue] = [await aFollower(), await aVenue({ city: 'houston' })];
  await aBooking(venue, { host: friend });
  await sweep();
  const everywhere = () =>
    Promise.all([
      feedOf(viewer),
      feedOf(viewer, { actorId: friend.uid }),
      rankingOf(viewer),
      rankingOf(aVisitor(), 'houston'),
    ]);
  expect((await everywhere()).map((rows) => rows.length)).toEqual([1, 1, 1, 1]);

  await updateDoc(doc(friend.db, `users/${friend.uid}`), { privacy: 'private' });
  expect(await everywhere()).toEqual([[], [], [], []]);
  expect(await feedOf(friend, { actorId: friend.uid })).toHaveLength(1);
});

test('five book-and-cancel cycles score nothing', async () => {
  const [{ viewer, friend }, venue] = [await aFollower(), await aVenue()];
  for (let cycle = 0; cycle < 5; cycle++) {
    await friend.call('cancelReservation', { reservationId: (await aBooking(venue, { host: friend })).id });
  }
  expect([await feedOf(viewer), await rankingOf(viewer)]).toEqual([[], []]);
});

test('the ranking counts the last week at published venues, and a tie goes to the better rating', async () => {
  const { viewer, friend } = await aFollower();
  const [good, best, busy, hidden] = await Promise.all(
    [{ ratingAvg: 4 }, { ratingAvg: 5 }, { ratingAvg: 1 }, { status: 'suspended' }].map(aVenue),
  );
  const at = (venue, more = {}) => ({ actorId: friend.uid, venueId: venue.id, ...more });
  await addActivity([
    ...[good, best, busy, hidden].map((venue) => at(venue)),
    at(busy, { type: 'reviewed', createdAt: START - 6 * DAY }),
    at(good, { type: 'bookmarked' }),
    at(good, { createdAt: START - 7 * DAY }),
  ]);
  expect(await rankingOf(viewer)).toEqual([
    [busy.id, 2],
    [best.id, 1],
    [good.id, 1],
  ]);
});

test('the feed pages through 70 people, half of them private, with no gap or repeat', async () => {
  const [viewer, venue] = [await aPerson(), await aVenue()];
  const people = await aCircle(viewer, 70, (index) => (index % 2 ? 'private' : 'public'));
  // Many rows share an instant, which a cursor on time alone would skip.
  await addActivity(
    people.flatMap((actorId, index) =>
      [0, index].map((age) => ({ actorId, venueId: venue.id, createdAt: START - age })),
    ),
  );

  const seen = [];
  for (let after; after !== null;) {
    const page = await viewer.call('getFeed', { after });
    seen.push(...page.items);
    after = page.next;
  }
  const times = seen.map(({ createdAt }) => createdAt);
  expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([70, 70]);
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('blocking ends follows both ways until it is lifted', async () => {
  const { viewer, friend } = await aFollower();
  await follow(friend, viewer);
  await friend.call('setBlocked', { userId: viewer.uid, blocked: true });
  for (const side of ['following', 'followers'])
    expect(await readAll(followsOf(viewer.db, viewer.uid, side))).toEqual([]);
  expect(await readAll(blocksBy(friend.db, friend.uid))).toMatchObject([{ blockedId: viewer.uid }]);

  await friend.call('setBlocked', { userId: viewer.uid, blocked: false });
  await expect(follow(viewer, friend)).resolves.toBeUndefined();
});

test('people are found by the start of any word, and only public ones are suggested', async () => {
  const [zoe] = await Promise.all([
    aPerson({ displayName: 'Zoë Quixéramo', homeCity: 'houston', privacy: 'public' }),
    aPerson({ homeCity: 'houston' }),
  ]);
  expect((await readAll(peopleNamed(zoe.db, 'quixe'))).map(({ id }) => id)).toContain(zoe.uid);
  expect(new Set((await readAll(publicPeopleIn(zoe.db, 'houston'))).map(({ privacy }) => privacy))).toEqual(
    new Set(['public']),
  );
});
