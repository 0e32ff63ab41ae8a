import { displayNameSchema } from '@banquette/core/people/schema';
import { opinionSchema } from '@banquette/core/reviews/schema';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import { booking, isAllowed, review, setStage } from './cast';

const { put, as, close } = await setStage();
afterAll(close);

async function canCreate(path, data, actor = 'owner') {
  await put({ [path]: null });
  return isAllowed(setDoc(doc(as(actor), path), data));
}
const canUpdate = (path, change) => isAllowed(updateDoc(doc(as('owner'), path), change));

describe('a profile', () => {
  test.each([
    [{ displayName: 'Maya', photoUrl: 'photo/abc', homeCity: 'new-york', privacy: 'public' }, true],
    [{ photoUrl: null }, true],
    [{ displayName: '   ' }, false],
    [{ displayName: deleteField() }, false],
    [{ photoUrl: 'https://example.com/pixel.png' }, false],
    [{ homeCity: 7 }, false],
    [{ privacy: 'friends' }, false],
    [{ id: 'party' }, false],
    [{ isPlatformAdmin: true }, false],
    [{ searchTokens: ['a'] }, false],
    [{ ranked: false }, false],
  ])('%j: %s', async (change, allowed) => {
    expect(await canUpdate('users/owner', change)).toBe(allowed);
  });

  test.each([
    ['a', 60],
    ['a', 61],
    ['é', 60],
    ['🎉', 30],
    ['🎉', 31],
    ['🎉', 60],
    ['🎉', 61],
  ])('the form and the rules agree on a name of %s × %d', async (letter, count) => {
    const displayName = letter.repeat(count);
    expect(await canUpdate('users/owner', { displayName })).toBe(
      displayNameSchema.safeParse(displayName).success,
    );
  });
});

describe('a review', () => {
  test.each([
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { text: null },
    { userId: 'party' },
    { venueId: 'hidden' },
    { reservationId: 'club_other' },
    { id: 'club_other' },
    { createdAt: 'now' },
    { authorName: 'The owner' },
  ])('is refused with %j', async (change) => {
    expect(await canCreate('reviews/club_r', { ...review, ...change })).toBe(false);
  });

  test.each([
    ['a', 1000],
    ['a', 1001],
    ['é', 1000],
    ['🎉', 500],
    ['🎉', 501],
    ['🎉', 1000],
    ['🎉', 1001],
  ])('the form and the rules agree on %s × %d', async (letter, count) => {
    const written = { ...review, text: letter.repeat(count) };
    expect(await canCreate('reviews/club_r', written)).toBe(opinionSchema.safeParse(written).success);
  });

  test.each(['held', 'confirmed', 'checked_in', 'cancelled', 'no_show'])(
    'is refused while %s',
    async (status) => {
      await put({ 'reservations/club_s': { ...booking, status } });
      expect(await canCreate('reviews/club_s', { ...review, id: 'club_s', reservationId: 'club_s' })).toBe(
        false,
      );
    },
  );

  test('is not for a friend in the party', async () => {
    expect(await canCreate('reviews/club_r', { ...review, userId: 'party' }, 'party')).toBe(false);
  });

  test.each([{ venueId: 'hidden' }, { createdAt: 2 }, { authorName: 'Someone' }])(
    'cannot change %j',
    async (change) => {
      await put({ 'reviews/club_r': review });
      expect(await canUpdate('reviews/club_r', change)).toBe(false);
    },
  );
});

describe('follows, bookmarks and settings', () => {
  const follow = (followeeId, followerId = 'owner') => ({ followerId, followeeId, createdAt: 1 });
  const bookmark = (venueId, userId = 'owner') => ({ userId, venueId, createdAt: 1 });
  const settings = { bookings: true, invites: true, venues: true, reminders: true };

  test.each([
    ['follows/owner_owner', follow('owner')],
    ['follows/owner_nobody', follow('nobody')],
    ['follows/owner_again', follow('party')],
    ['follows/owner_party', { ...follow('party'), note: 'hi' }],
    ['bookmarks/owner_hidden', bookmark('hidden')],
    ['bookmarks/owner_again', bookmark('club')],
    ['bookmarks/owner_club', { ...bookmark('club'), createdAt: 'now' }],
    ['users/owner/private/settings', { ...settings, bookings: 'yes' }],
    ['users/owner/private/settings', { ...settings, isPlatformAdmin: true }],
  ])('%s is refused as %j', async (path, data) => {
    expect(await canCreate(path, data)).toBe(false);
  });

  test('a block stops follows both ways', async () => {
    await put({ 'blocks/stranger_owner': { blockerId: 'stranger', blockedId: 'owner' } });
    expect(await canCreate('follows/owner_stranger', follow('stranger'))).toBe(false);
    expect(await canCreate('follows/stranger_owner', follow('owner', 'stranger'), 'stranger')).toBe(false);
  });

  test('the token of a deleted account writes nothing', async () => {
    expect(await canCreate('follows/gone_owner', follow('owner', 'gone'), 'gone')).toBe(false);
    expect(await canCreate('bookmarks/gone_club', bookmark('club', 'gone'), 'gone')).toBe(false);
    expect(await canCreate('users/gone/private/settings', settings, 'gone')).toBe(false);
  });
});
