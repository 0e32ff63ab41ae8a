import { DEFAULT_NOTIFICATION_SETTINGS } from '@banquette/core/notifications/schema';
import { setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { bookingsToRemind, inboxOf, settingsDoc, unreadOf } from '@/lib/api/notifications';
import { readAll } from '@/lib/api/refs';
import type { SentMessage } from '../../dev/functions/src/outbox';
import {
  aBooking,
  adminDb,
  aHold,
  aPerson,
  aVenue,
  callDev,
  docExists,
  sweep,
  uniqueId,
  type Person,
} from '../support';

const inbox = (person: Person) => readAll(inboxOf(person.db, person.uid));
const unread = (person: Person) => readAll(unreadOf(person.db, person.uid));
const sentTo = async (to: string) =>
  (await callDev<{ messages: SentMessage[] }>('devMessages', { to })).messages;

test('a confirmation reaches the inbox and the mail, and opens the reservation', async () => {
  const { id, host } = await aBooking(await aVenue({ name: 'Ember Room' }), { arriveTime: '00:30' });
  const title = 'Your table at Ember Room is booked';
  const body = 'Table T1 for 4 guests on the night of Sat 16 Jan. Arrive at 12:30 AM.';
  expect(await inbox(host)).toMatchObject([
    { kind: 'confirmed', title, body, path: `/reservation/${id}`, read: false },
  ]);
  expect(await sentTo(host.email)).toMatchObject([{ channel: 'mail', subject: title, text: body }]);
  expect(await readAll(bookingsToRemind(host.db, host.uid))).toMatchObject([{ id }]);
});

test('the party hears of a move and a cancellation, and the payer alone of the refund', async () => {
  const venue = await aVenue({ name: 'Gilt', tables: 2 });
  const [{ id: reservationId, host }, friend] = await Promise.all([aBooking(venue), aPerson()]);
  await friend.call('answerInvite', {
    ...(await host.call('createInvite', { reservationId })),
    rsvp: 'joined',
  });
  await venue.admin.call('moveReservation', { reservationId, tableId: venue.tables[1]!.id });
  await host.call('cancelReservation', { reservationId });

  expect((await inbox(friend)).map(({ title }) => title)).toEqual([
    'Your table at Gilt is cancelled',
    'Gilt moved you to table T2',
  ]);
  const hosts = await inbox(host);
  expect(hosts.map(({ kind }) => kind).sort()).toEqual([
    'cancelled',
    'changed',
    'confirmed',
    'refund',
    'rsvp',
  ]);
  expect(hosts.find(({ kind }) => kind === 'refund')?.title).toBe('$100 is on its way back to you');
  // All but the RSVP.
  expect(await sentTo(host.email)).toHaveLength(4);
  expect(await readAll(bookingsToRemind(friend.db, friend.uid))).toEqual([]);
});

test('someone with only a phone number gets an SMS', async () => {
  const phone = `+1312${String(Date.now()).slice(-7)}`;
  await aBooking(await aVenue({ name: 'Gilt' }), { host: await aPerson({ email: null, phone }) });
  expect(await sentTo(phone)).toMatchObject([
    { channel: 'sms', text: expect.stringContaining('Your table at Gilt is booked') },
  ]);
});

test('a setting that is off stops the mail and leaves the inbox', async () => {
  const host = await aPerson();
  await setDoc(settingsDoc(host.db, host.uid), { ...DEFAULT_NOTIFICATION_SETTINGS, bookings: false });
  await aBooking(await aVenue(), { host });
  expect(await inbox(host)).toHaveLength(1);
  expect(await sentTo(host.email)).toEqual([]);
});

test('a released hold is not announced', async () => {
  const { id, host } = await aHold(await aVenue());
  await host.call('releaseHold', { reservationId: id });
  expect(await inbox(host)).toEqual([]);
});

test('only its reader marks a notification read, and its facts delivered again change nothing', async () => {
  const [{ id, host }, stranger] = await Promise.all([aBooking(await aVenue()), aPerson()]);
  const notificationIds = (await unread(host)).map((each) => each.id);
  await stranger.call('markNotificationsRead', { notificationIds });
  expect(await unread(host)).toHaveLength(1);
  await host.call('markNotificationsRead', { notificationIds });

  const effects = [
    { kind: 'reservationConfirmed', reservationId: id },
    { kind: 'notified', userId: host.uid, notificationId: notificationIds[0] },
  ].map((fact) => ({ id: uniqueId('again'), fact, failures: 0, dueAt: 0 }));
  await Promise.all(effects.map((effect) => adminDb.doc(`effects/${effect.id}`).set(effect)));
  await sweep();

  expect(await Promise.all(effects.map((effect) => docExists(`effects/${effect.id}`)))).toEqual([
    false,
    false,
  ]);
  expect(await inbox(host)).toMatchObject([{ read: true }]);
  expect(await sentTo(host.email)).toHaveLength(1);
});
