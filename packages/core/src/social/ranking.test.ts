import { expect, test } from 'vitest';
import { rank, scoreVenues } from './ranking';

test('counts bookings and reviews, never bookmarks', () => {
  expect(
    scoreVenues([
      { venueId: 'b', actorId: 'jo', type: 'booked' },
      { venueId: 'a', actorId: 'jo', type: 'booked' },
      { venueId: 'a', actorId: 'jo', type: 'reviewed' },
      { venueId: 'c', actorId: 'ari', type: 'bookmarked' },
    ]),
  ).toEqual([
    { venueId: 'a', count: 2, people: 1 },
    { venueId: 'b', count: 1, people: 1 },
  ]);
});

test('breaks a tie by rating', () => {
  const row = (name: string, count: number, ratingAvg: number) => ({ count, venue: { name, ratingAvg } });
  const ranked = rank([row('a', 1, 4.2), row('b', 1, 4.8), row('c', 2, 3)]);
  expect(ranked.map(({ venue }) => venue.name)).toEqual(['c', 'b', 'a']);
});
