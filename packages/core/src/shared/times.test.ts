import { expect, it } from 'vitest';
import { formatClock } from './format';
import { parseTime, timeOf } from './times';

it.each([
  ['10pm', '22:00'],
  ['22.00', '22:00'],
  [' 10:30 P.M. ', '22:30'],
  ['22h30', '22:30'],
  ['22h', '22:00'],
  ['930', '09:30'],
  ['2230', '22:30'],
  ['4', '04:00'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['24:00', '00:00'],
  ['Midnight', '00:00'],
  ['２２：００', '22:00'],
])('reads "%s" as %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});

it.each(['', 'late', '25:00', '24:30', '10:60', '13pm', '0am', '10:5', '-1'])('refuses "%s"', (typed) => {
  expect(parseTime(typed)).toBeNull();
});

it('reads back every time as the app shows it', () => {
  const times = Array.from({ length: 24 * 60 }, (_, minutes) => timeOf(minutes));
  expect(times.map(formatClock).map(parseTime)).toEqual(times);
});
