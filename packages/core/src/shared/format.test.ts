import { expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from './dates';
import { formatAge, formatClock, formatCountdown, formatDate, formatDuration, formatHours } from './format';

it('writes dates and clock times', () => {
  expect(formatDate('2027-01-16', 'long')).toBe('Saturday 16 January');
  expect(formatDate('2027-01-16', 'chip')).toBe('Sat 16');
  expect(['00:00', '12:05'].map(formatClock)).toEqual(['12:00 AM', '12:05 PM']);
  expect(formatHours({ open: '22:00', close: '04:30' })).toBe('10 PM – 4:30 AM');
});

it.each([
  [-HOUR, 'just now'],
  [MINUTE - 1, 'just now'],
  [3 * MINUTE, '3 min ago'],
  [5 * HOUR, '5 h ago'],
  [DAY, '1 day ago'],
  [95 * DAY, '3 months ago'],
  [800 * DAY, '2 years ago'],
])('calls an age of %i ms "%s"', (age, text) => {
  expect(formatAge(0, age)).toBe(text);
});

it('writes durations', () => {
  expect([42 * MINUTE, 2 * HOUR, 90 * MINUTE].map(formatDuration)).toEqual(['42 min', '2 h', '1 h 30 min']);
});

it('counts down to 0:00 and no further', () => {
  expect([10 * MINUTE, 65_000, 1, 0, -5000].map(formatCountdown)).toEqual([
    '10:00',
    '1:05',
    '0:01',
    '0:00',
    '0:00',
  ]);
});
