import { expect, test } from 'vitest';
import { remindersFor, type RemindedBooking } from './reminders';

const booking: RemindedBooking = {
  id: 'ember_1',
  status: 'confirmed',
  hostId: 'host',
  tableName: 'D1',
  venue: { name: 'Ember Room', timeZone: 'America/Chicago' },
  arriveAt: Date.parse('2027-01-17T05:00Z'),
  refundUntil: Date.parse('2027-01-16T05:00Z'),
  depositHeldCents: 10_000,
  currency: 'USD',
};
const monday = Date.parse('2027-01-11T18:00Z');
const ids = (change: Partial<RemindedBooking>, userId = 'host', now = monday) =>
  remindersFor({ ...booking, ...change }, userId, now).map(({ id }) => id);

test('the host is reminded before the refund deadline and before arrival, in the venue’s time', () => {
  expect(remindersFor(booking, 'host', monday)).toEqual([
    {
      id: 'ember_1:refund',
      title: 'Still going to Ember Room?',
      body: 'Your $100 deposit is refundable until Fri 15 Jan, 11:00 PM.',
      path: '/reservation/ember_1',
      deliverAt: Date.parse('2027-01-16T02:00Z'),
    },
    {
      id: 'ember_1:arrival',
      title: 'Tonight at Ember Room',
      body: 'Table D1 is yours from 11:00 PM. Have your code ready at the door.',
      path: '/reservation/ember_1',
      deliverAt: Date.parse('2027-01-17T03:00Z'),
    },
  ]);
});

test('a friend, and a host with no deposit, hear only of the arrival', () => {
  expect(ids({}, 'friend')).toEqual(['ember_1:arrival']);
  expect(ids({ depositHeldCents: 0 })).toEqual(['ember_1:arrival']);
});

test('a reminder whose time has come is not scheduled again', () => {
  expect(ids({}, 'host', Date.parse('2027-01-16T02:00Z'))).toEqual(['ember_1:arrival']);
});

test.each(['held', 'cancelled', 'checked_in', 'completed', 'no_show'] as const)(
  'a %s booking has none',
  (status) => {
    expect(ids({ status })).toEqual([]);
  },
);
