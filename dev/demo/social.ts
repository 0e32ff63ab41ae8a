import type { Reservation } from '@banquette/core/booking/schema';
import { DAY, HOUR } from '@banquette/core/shared/dates';
import { pairId } from '@banquette/core/social/schema';
import { users } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import type { Work } from '../../functions/src/kernel/work';
import { recountRating } from '../../functions/src/reviews/rating';
import { reviews } from '../../functions/src/reviews/store';
import { mirror } from '../../functions/src/social/activity';
import { bookmarks, follows } from '../../functions/src/social/store';
import { demoLogins } from './logins';
import { seededRandom } from './random';
import { regulars } from './regulars';

const OPINIONS: [number, string][] = [
  [5, 'Walked straight past the queue and the table was ready. The sound is unreal.'],
  [5, 'Booked for a birthday and they made a real moment of it.'],
  [4, 'Great room, great crowd. The second bottle took a while.'],
  [5, 'The minimum was exactly what the app said. No surprises on the bill.'],
  [4, 'Ask for a table near the floor if you came to dance.'],
  [3, 'Good music, but it was hard to catch a server after one.'],
  [5, 'We meant to stay two hours and left when the lights came on.'],
  [4, 'Quiet enough to talk early, properly loud later.'],
];

const random = seededRandom('social');

function seedFollows(work: Work): void {
  const follow = (followerId: string, followeeId: string): void => {
    const createdAt = work.now - random.whole(1, 60) * DAY;
    work.set(follows().doc(pairId(followerId, followeeId)), { followerId, followeeId, createdAt });
  };
  for (const { userId } of Object.values(demoLogins)) {
    for (const regular of regulars.slice(0, 14)) follow(userId, regular.userId);
    for (const regular of regulars.slice(8, 17)) follow(regular.userId, userId);
  }
}

async function seedReviews(work: Work, stays: Reservation[]): Promise<void> {
  const first = random.whole(0, OPINIONS.length - 1);
  const opinions = [...OPINIONS, ...OPINIONS].slice(first, first + random.whole(3, 6));
  const latest = stays
    .filter(({ status, closesAt }) => status === 'completed' && closesAt + DAY < work.now)
    .slice(-20);
  const onePerHost = [...new Map(latest.map((stay) => [stay.hostId, stay])).values()];

  for (const [stars, text] of opinions) {
    const stay = onePerHost.pop();
    if (!stay) return;
    const { id, venueId, hostId: userId, hostName: authorName } = stay;
    const createdAt = stay.closesAt + random.whole(6, 20) * HOUR;
    const review = { id, reservationId: id, venueId, userId, authorName, stars, text, createdAt };
    work.set(reviews().doc(id), review);
    await mirror(work, 'reviewed', id, review);
  }
}

function seedBookmarks(work: Work, venueIds: string[]): void {
  for (const { userId } of [...Array(4).fill(demoLogins.guest), ...regulars.slice(0, 6)]) {
    const venueId = random.pick(venueIds);
    const createdAt = work.now - random.whole(1, 70) * HOUR;
    work.set(bookmarks().doc(pairId(userId, venueId)), { userId, venueId, createdAt });
  }
}

/** Follows, reviews, bookmarks and activity, from the stays that the regulars have had. */
export async function seedSocial(context: Context, history: Reservation[]): Promise<void> {
  const stays = history
    .filter(({ hostId, status }) => hostId && status !== 'cancelled')
    .sort((a, b) => a.closesAt - b.closesAt);
  const venueIds = [...new Set(stays.map(({ venueId }) => venueId))];

  await transact(context, async (work) => {
    const sharers = regulars.filter((_, index) => index % 8 !== 7).map(({ userId }) => users().doc(userId));
    await work.getAll(...sharers);
    for (const ref of sharers) work.update(ref, { privacy: 'public' });

    seedFollows(work);
    seedBookmarks(work, venueIds);
    for (const venueId of venueIds)
      await seedReviews(
        work,
        stays.filter((stay) => stay.venueId === venueId),
      );
    const recent = stays.filter(
      ({ confirmedAt }) => confirmedAt !== null && confirmedAt > work.now - 7 * DAY,
    );
    await Promise.all(
      recent.map(({ id, hostId: userId, venueId, createdAt }) =>
        mirror(work, 'booked', id, { userId, venueId, createdAt }),
      ),
    );
  });
  await Promise.all(venueIds.map((venueId) => recountRating(context, venueId)));
}
