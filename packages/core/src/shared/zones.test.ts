import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { CITIES } from './cities';
import { addDays, datesBetween, daysBetween, HOUR, MINUTE, weekdayOf } from './dates';
import { formatDate, formatTime } from './format';
import { instantOf, offsetOf, wallClockOf } from './zones';

afterEach(() => vi.unstubAllEnvs());

it('finds offsets on both sides of UTC, half hours included', () => {
  const winter = Date.parse('2027-01-16T06:00:59.999Z');
  expect(offsetOf(winter, 'America/Chicago')).toBe(-6 * HOUR);
  expect(offsetOf(winter, 'Asia/Kolkata')).toBe(5.5 * HOUR);
  expect(offsetOf(winter, 'Pacific/Auckland')).toBe(13 * HOUR);
});

it('moves a skipped time forward, and takes the first of a repeated one', () => {
  expect(instantOf('2027-03-28', '02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T01:30Z'));
  expect(instantOf('2027-10-31', '02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
});

it.each(['America/Los_Angeles', 'Asia/Tokyo'])('gives the same answers on a device in %s', (deviceZone) => {
  vi.stubEnv('TZ', deviceZone);
  expect(addDays('2027-01-15', 1)).toBe('2027-01-16');
  expect(weekdayOf('2027-01-16')).toBe(6);
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(formatDate('2027-01-16')).toBe('Sat 16 Jan');
  expect(formatTime(Date.parse('2027-01-17T05:00Z'), 'America/Chicago')).toBe('11:00 PM');
});

it('goes from an instant to the wall clock and back in every city', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CITIES), fc.nat(365 * 24 * 60), ({ timeZone }, minutes) => {
      const instant = Date.parse('2027-01-01T00:00Z') + minutes * MINUTE;
      const clock = wallClockOf(instant, timeZone);
      const back = instantOf(clock.date, clock.time, timeZone);
      expect(wallClockOf(back, timeZone)).toEqual(clock);
      expect([0, HOUR]).toContain(instant - back);
    }),
    { seed: 16, numRuns: 1000 },
  );
});
