import { describe, expect, test } from 'vitest';
import { describeChanges } from './changes';
import { draftVenue, fieldsToWrite } from './draft';
import { weeklyHoursSchema } from './hours';
import { venueSchema } from './schema';
import { stillNeeded } from './status';

const venue = draftVenue(
  'v1',
  { name: 'Café Éden', address: '1 Elm', city: 'chicago', lat: 41.9, lng: -87.6 },
  0,
);
const night = (day: number, open = '22:00', close = '04:00') => ({ day, open, close });

test("a new venue is a valid draft, with its city's zone and currency", () => {
  expect(venueSchema.parse(venue)).toMatchObject({
    status: 'draft',
    timeZone: 'America/Chicago',
    currency: 'USD',
    bookingWindowDays: 30,
    cancelHours: 24,
  });
});

test('a move or a new name carries the fields that follow from it', () => {
  const fields = fieldsToWrite(venue, { name: 'Kumo', city: 'tokyo', lat: 35.66, lng: 139.7 });
  expect(fields).toMatchObject({
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
    geohash: expect.stringMatching(/^xn76/),
  });
  expect(fields.searchTokens).toContain('kumo');
  expect(fields.searchTokens).not.toContain('cafe');
});

describe('weekly hours', () => {
  const problemOf = (...week: object[]) => weeklyHoursSchema.safeParse(week).error?.issues[0]?.message;

  test('may run past midnight, up to the next opening', () => {
    expect(problemOf(night(5, '22:00', '14:00'), night(6, '14:00', '02:00'))).toBeUndefined();
  });

  test('may not run into the next night, also across the end of the week', () => {
    expect(problemOf(night(6, '22:00', '10:00'), night(0, '09:00', '18:00'))).toBe(
      'Saturday must close before Sunday opens.',
    );
  });

  test('name each day once', () => {
    expect(problemOf(night(5), night(5))).toBe('Friday is listed twice.');
  });
});

test('the audit log gets old and new terms, and no contact', () => {
  const after = {
    ...venue,
    servicePercent: 20,
    cancelHours: 1,
    hours: [night(5)],
    contact: 'vip@example.com',
    lat: 42,
    lng: -88,
  };
  expect(describeChanges(venue, after)).toEqual([
    { topic: 'prices', what: 'Changed service from 0% to 20%' },
    { topic: 'money', what: 'Changed the cancellation notice from 24 hours to 1 hour' },
    { topic: 'venue', what: 'Changed Fridays from closed to 10 PM – 4 AM' },
    { topic: 'venue', what: 'Edited the profile: position, contact' },
  ]);
  expect(describeChanges(venue, { ...venue })).toEqual([]);
});

test('review needs hours and a table, and no photo', () => {
  expect(stillNeeded(venue)).toBe('The venue still needs opening hours and at least one table.');
  expect(stillNeeded({ ...venue, hours: [night(5)] })).toBe('The venue still needs at least one table.');
  expect(stillNeeded({ ...venue, hours: [night(5)], tableCount: 1 })).toBeNull();
});
