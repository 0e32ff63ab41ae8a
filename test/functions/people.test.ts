import { DEFAULT_NOTIFICATION_SETTINGS } from '@banquette/core/notifications/schema';
import type { User } from '@banquette/core/people/schema';
import { searchTokens } from '@banquette/core/shared/text';
import { setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { settingsDoc } from '@/lib/api/notifications';
import { paymentsBy, userDoc } from '@/lib/api/people';
import { readAll } from '@/lib/api/refs';
import {
  aBooking,
  adminAuth,
  adminDb,
  aHold,
  aMember,
  aPerson,
  aVenue,
  docExists,
  outcomesOf,
  pay,
  readDoc,
  readDocs,
  refusalOf,
  setClock,
  START,
  sweep,
  uniqueId,
} from '../support';

beforeEach(() => setClock(START));

test('a new name is found by its words', async () => {
  const { db, uid } = await aPerson();
  await updateDoc(userDoc(db, uid), { displayName: 'Zoë Quill' });
  await expect
    .poll(async () => (await readDoc<User>(`users/${uid}`)).searchTokens)
    .toEqual(searchTokens('Zoë Quill'));
});

test('payment history has what was paid, newest first, without declined or free bookings', async () => {
  const [venue, host] = await Promise.all([
    aVenue({ tables: [{}, { depositCents: 5000 }, { depositCents: 0 }, {}] }),
    aPerson(),
  ]);
  for (const table of venue.tables.slice(0, 3)) await aBooking(venue, { host, table });
  await pay(
    host,
    { reservationId: (await aHold(venue, { host, table: venue.tables[3] })).id },
    'test_declined',
  );
  expect((await readAll(paymentsBy(host.db, host.uid))).map(({ amountCents }) => amountCents)).toEqual([
    5000, 10_000,
  ]);
});

test('deleting an account shows, then applies, the refund rule for each booking ahead', async () => {
  const [venue, host] = await Promise.all([aVenue(), aPerson()]);
  const saturday = await aBooking(venue, { host });
  const tonight = await aBooking(venue, { host, date: '2027-01-14' });
  const hold = await aHold(venue, { host, date: '2027-01-18' });

  expect((await host.call('previewDeletion', {})).bookings).toMatchObject([
    { id: tonight.id, refundCents: 0, forfeitCents: 10_000 },
    { id: saturday.id, refundCents: 10_000, forfeitCents: 0 },
  ]);
  await host.call('deleteAccount', { expectedForfeitCents: 10_000 });

  for (const { id } of [saturday, tonight, hold]) {
    expect(await readDoc(`reservations/${id}`)).toMatchObject({
      status: 'cancelled',
      hostId: null,
      partyIds: [],
    });
  }
  expect(await readDocs(adminDb.collection(`venues/${venue.id}/slots`))).toEqual([]);
  expect(await readDoc(`payments/${saturday.paymentId}`)).toMatchObject({ status: 'refunded', userId: null });
  expect(await readDoc(`payments/${tonight.paymentId}`)).toMatchObject({ status: 'succeeded', userId: null });
});

test('a refund that lapsed since the preview stops the deletion', async () => {
  const { host, refundUntil } = await aBooking(await aVenue());
  await setClock(refundUntil + 1000);
  expect(await refusalOf(host.call('deleteAccount', { expectedForfeitCents: 0 }))).toBe('forfeit-changed');
  expect(await docExists(`users/${host.uid}`)).toBe(true);
});

test('the old token can write nothing', async () => {
  const [venue, person] = await Promise.all([aVenue(), aPerson()]);
  await person.call('deleteAccount', {});
  expect(await refusalOf(aHold(venue, { host: person }))).toBe('signed-out');
  await expect(
    setDoc(settingsDoc(person.db, person.uid), DEFAULT_NOTIFICATION_SETTINGS),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a sole admin must first hand over the venue, or have closed it', async () => {
  const [open, closed] = await Promise.all([aVenue({ name: 'Gilt' }), aVenue({ status: 'closed' })]);
  await aMember(open, 'manager');
  expect((await open.admin.call('previewDeletion', {})).soleAdminOf).toEqual([{ id: open.id, name: 'Gilt' }]);
  expect(await refusalOf(open.admin.call('deleteAccount', {}))).toBe('sole-admin');

  await aMember(open, 'admin');
  expect(await outcomesOf([open, closed].map(({ admin }) => admin.call('deleteAccount', {})))).toEqual({
    ok: 2,
  });
  expect(await docExists(`roles/${open.id}_${open.admin.uid}`)).toBe(false);
});

test('a deletion that stopped after its first commit is finished by the sweep, with the refund due then', async () => {
  const { id, host, paymentId, refundUntil } = await aBooking(await aVenue());
  const fact = { kind: 'accountDeleted', userId: host.uid, removeReviews: false, deletedAt: START };
  const effect = { id: uniqueId('stopped'), fact, failures: 0, dueAt: 0 };
  await adminDb
    .batch()
    .delete(adminDb.doc(`users/${host.uid}`))
    .delete(adminDb.doc(`users/${host.uid}/private/account`))
    .set(adminDb.doc(`effects/${effect.id}`), effect)
    .commit();

  await setClock(refundUntil + 1000);
  await sweep();

  expect(await readDoc(`reservations/${id}`)).toMatchObject({
    status: 'cancelled',
    hostName: 'Former guest',
  });
  expect(await readDoc(`payments/${paymentId}`)).toMatchObject({ refundedCents: 10_000, userId: null });
  await expect(adminAuth.getUser(host.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await docExists(`effects/${effect.id}`)).toBe(false);
});
