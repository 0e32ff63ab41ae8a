import { DEFAULT_NOTIFICATION_SETTINGS } from '@banquette/core/notifications/schema';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { LOOPBACK, ports, PROJECT_ID } from '../../dev/run/settings';
import {
  aBooking,
  adminAuth,
  aPerson,
  aVenue,
  aVisitor,
  docExists,
  lastCode,
  NIGHT,
  pay,
  readDoc,
  setClock,
  START,
  sweep,
  uniqueId,
  type Person,
} from '../support';
import { aMenuItem, seat } from '../support/tabs';
import type { TestVenue } from '../support/venues';

const DOCUMENTS = `http://${LOOPBACK}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const THURSDAY = '2027-01-14';

/** The path of every document, at any depth, that holds one of the texts. The stand-ins' records are left out. */
async function documentsHolding(texts: string[]) {
  const response = await fetch(`${DOCUMENTS}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const rows: { document?: { name: string } }[] = await response.json();
  return rows
    .flatMap(({ document }) => document ?? [])
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ name }) => name.replace(/.*?\/documents\//, ''))
    .filter((path) => !path.startsWith('dev'));
}

async function signUpWithBothContacts(displayName: string, email: string, phone: string): Promise<Person> {
  const client = aVisitor();
  await client.call('requestCode', { contact: email });
  const { token } = await client.call('verifyCode', {
    contact: email,
    code: await lastCode(email),
    displayName,
  });
  const uid = await client.signIn(token);
  await client.call('requestCode', { contact: phone });
  await client.call('addContact', { contact: phone, code: await lastCode(phone) });
  return { ...client, uid, displayName, email };
}

async function addPortrait(person: Person) {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'tomato' } });
  const base64 = (await picture.jpeg().toBuffer()).toString('base64');
  const { photoUrl } = await person.call('uploadPhoto', { base64, kind: 'portrait' });
  await updateDoc(doc(person.db, `users/${person.uid}`), { photoUrl, privacy: 'public' });
  return photoUrl.replace('photo/', '');
}

/** Leaves the clock on Friday morning. */
async function completeAndReview(
  venue: TestVenue,
  host: Person,
  duringTheNight?: (reservationId: string) => Promise<unknown>,
) {
  const booking = await aBooking(venue, { host, date: THURSDAY });
  const { id } = booking;
  await host.call('saveNote', { reservationId: id, note: `Birthday of ${host.displayName}` });
  await setClock(`${THURSDAY}T22:30-06:00`);
  await seat(venue, booking);
  await duringTheNight?.(id);
  await setClock(booking.closesAt);
  await sweep();
  const review = {
    id,
    reservationId: id,
    venueId: venue.id,
    userId: host.uid,
    stars: 5,
    text: 'Loud.',
    createdAt: START,
  };
  await setDoc(doc(host.db, `reviews/${id}`), review);
  await expect.poll(() => readDoc(`reviews/${id}`)).toMatchObject({ authorName: host.displayName });
  return `reviews/${id}`;
}

async function join(friend: Person, { id, host }: { id: string; host: Person }) {
  await friend.call('answerInvite', {
    ...(await host.call('createInvite', { reservationId: id })),
    rsvp: 'joined',
  });
}

function follow({ db, uid }: Person, followeeId: string) {
  return setDoc(doc(db, `follows/${uid}_${followeeId}`), { followerId: uid, followeeId, createdAt: START });
}

beforeEach(() => setClock(START));

test('after a deletion, no document and no Auth record holds the person’s name, photo or contacts', async () => {
  const [name, email, phone] = [
    uniqueId('Leaver'),
    `${uniqueId('leaver')}@example.com`,
    `+13125${String(Date.now()).slice(-6)}`,
  ];
  const [venue, friend, person] = await Promise.all([
    aVenue({ tables: 2 }),
    aPerson(),
    signUpWithBothContacts(name, email, phone),
  ]);
  const [venueId, { db, uid }] = [venue.id, person];
  const traces = [name, email, phone, await addPortrait(person)];

  // They work at the venue, on the night of their own party.
  await venue.admin.call('inviteStaff', { venueId, email, role: 'manager' });
  await person.call('acceptRole', { venueId });
  const otherVenue = await aVenue();
  await otherVenue.admin.call('inviteStaff', { venueId: otherVenue.id, email, role: 'staff' });
  const { id: menuItemId } = await aMenuItem(venue, 'Vodka', 30_000);
  const review = await completeAndReview({ ...venue, admin: person }, person, (reservationId) =>
    person.call('placeOrder', { reservationId, items: [{ menuItemId, qty: 1 }] }),
  );

  await Promise.all([
    follow(person, friend.uid),
    follow(friend, uid),
    setDoc(doc(db, `bookmarks/${uid}_${venueId}`), { userId: uid, venueId, createdAt: START }),
    setDoc(doc(db, `users/${uid}/private/settings`), DEFAULT_NOTIFICATION_SETTINGS),
    person.call('setBlocked', { userId: otherVenue.admin.uid, blocked: true }),
    friend.call('sendReport', { kind: 'person', targetId: uid, reason: 'Spam' }),
    friend.call('sendReport', { kind: 'review', targetId: review.replace('reviews/', ''), reason: 'Spam' }),
    person.call('sendReport', { kind: 'venue', targetId: otherVenue.id, reason: 'Spam' }),
  ]);

  const hosted = await aBooking(venue, { host: person });
  await person.call('inviteGuest', { reservationId: hosted.id, userId: friend.uid });
  await join(friend, hosted);
  const joined = await aBooking(venue, { host: friend, table: venue.tables[1] });
  await friend.call('changeBooking', { reservationId: joined.id, chipIn: true });
  await join(person, joined);
  await pay(person, { reservationId: joined.id });
  await aBooking(otherVenue);
  await person.call('joinWaitlist', {
    venueId: otherVenue.id,
    date: NIGHT,
    partySize: 2,
    ceilingCents: 50_000,
  });

  const event = {
    venueId,
    title: 'Slow Burn',
    date: NIGHT,
    startTime: '22:00',
    endTime: '03:00',
    ticketPriceCents: 3500,
  };
  const { eventId } = await person.call('saveEvent', event);
  for (const givenAway of [true, false]) {
    const ticket = await person.call('holdTickets', { eventId, qty: 2 });
    await pay(person, ticket);
    const link = await person.call('createTransfer', ticket);
    if (givenAway) await friend.call('claimTransfer', link);
  }
  expect((await person.call('previewDeletion', {})).tickets).toMatchObject([{ title: 'Slow Burn', qty: 2 }]);
  expect(await documentsHolding(traces)).toEqual(
    expect.arrayContaining([
      review,
      `users/${uid}/private/account`,
      `reservations/${joined.id}/guests/${uid}`,
    ]),
  );

  await person.call('deleteAccount', {});

  expect(await documentsHolding(traces)).toEqual([]);
  // The bare id, which now leads nowhere, stays only on what they did as staff.
  const staffWork = new RegExp(`^(venues/${venueId}/audit/|${review.replace('reviews', 'reservations')})`);
  expect((await documentsHolding([uid])).filter((path) => !staffWork.test(path))).toEqual([]);
  await expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await readDoc(review)).toMatchObject({ text: 'Loud.', userId: null, authorName: null });
  expect(await readDoc(`reservations/${joined.id}`)).toMatchObject({
    status: 'confirmed',
    partyIds: [friend.uid],
  });
});

test('reviews go too when the person asks', async () => {
  const [venue, person] = await Promise.all([aVenue(), aPerson()]);
  const review = await completeAndReview(venue, person);
  await person.call('deleteAccount', { removeReviews: true });
  expect(await docExists(review)).toBe(false);
  await expect.poll(() => readDoc(`venues/${venue.id}`)).toMatchObject({ ratingCount: 0 });
});
