import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CITIES } from '../shared/cities';
import { addDays, HOUR, MINUTE } from '../shared/dates';
import { formatDateTime, formatNightTime } from '../shared/format';
import { timeOf } from '../shared/times';
import {
  arrivalOptions,
  bookableDates,
  currentDate,
  dateOfInstant,
  dateProblem,
  nightOf,
  type Schedule,
} from './night';

const daily = (open: string, close: string) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
const club: Schedule = {
  timeZone: 'America/Chicago',
  hours: daily('22:00', '04:00'),
  specialNights: {},
  bookingWindowDays: 30,
};
const closedOnSundays = { ...club, hours: club.hours.filter(({ day }) => day !== 0) };
const at = Date.parse;
const halfPastMidnightOnSunday = at('2027-01-17T06:30Z');
const arrival = (date: string, time: string) =>
  arrivalOptions(club, date, 0).find((option) => option.time === time)?.at;

describe('a night', () => {
  it('opens on its date and closes the next day', () => {
    expect(nightOf(club, '2027-01-16')).toEqual({
      date: '2027-01-16',
      opensAt: at('2027-01-17T04:00Z'),
      closesAt: at('2027-01-17T10:00Z'),
    });
  });

  it('lasts a whole day when it closes at its opening time', () => {
    const night = nightOf({ ...club, hours: daily('22:00', '22:00') }, '2027-01-16')!;
    expect(night.closesAt - night.opensAt).toBe(24 * HOUR);
  });

  it('lasts 5 hours and offers no 02:30 when the clocks go forward', () => {
    const night = nightOf(club, '2027-03-13')!;
    expect(night.closesAt - night.opensAt).toBe(5 * HOUR);
    expect(night.closesAt).toBe(at('2027-03-14T09:00Z'));
    expect(
      arrivalOptions(club, '2027-03-13', 0)
        .map(({ time }) => time)
        .slice(-4),
    ).toEqual(['01:00', '01:30', '03:00', '03:30']);
  });

  it('lasts 7 hours and offers the first 01:30 when the clocks go back', () => {
    const night = nightOf(club, '2027-11-06')!;
    expect(night.closesAt - night.opensAt).toBe(7 * HOUR);
    expect(night.closesAt).toBe(at('2027-11-07T10:00Z'));
    expect(arrival('2027-11-06', '01:30')).toBe(at('2027-11-07T06:30Z'));
  });

  it('puts 24 elapsed hours before 23:00 on 14 March at 22:00 on the 13th', () => {
    expect(formatDateTime(arrival('2027-03-14', '23:00')! - 24 * HOUR, club.timeZone)).toBe(
      'Sat 13 Mar, 10:00 PM',
    );
  });

  it('follows a special night over the weekday', () => {
    const specialNights = {
      '2027-01-17': { name: 'Long weekend', hours: { open: '21:00', close: '08:00' } },
      '2027-01-18': { name: 'Private hire', hours: null },
    };
    const venue = { ...closedOnSundays, specialNights };
    expect(nightOf(venue, '2027-01-17')?.closesAt).toBe(at('2027-01-18T14:00Z'));
    expect(nightOf(venue, '2027-01-18')).toBeNull();
  });
});

describe('today', () => {
  it('is the night still open, even when the calendar day is closed', () => {
    expect(currentDate(closedOnSundays, halfPastMidnightOnSunday)).toBe('2027-01-16');
    expect(dateProblem(closedOnSundays, '2027-01-16', halfPastMidnightOnSunday)).toBeNull();
  });

  it('becomes the calendar day at closing', () => {
    expect(currentDate(club, at('2027-01-17T10:00Z') - 1)).toBe('2027-01-16');
    expect(currentDate(club, at('2027-01-17T10:00Z'))).toBe('2027-01-17');
  });

  it.each([
    ['2027-01-15', 'date-past'],
    ['2027-01-17', 'venue-closed'],
    ['2027-02-15', null],
    ['2027-02-16', 'date-too-far'],
  ])('counts the booking window from that night: %s is %s', (date, problem) => {
    expect(dateProblem(closedOnSundays, date, halfPastMidnightOnSunday)).toBe(problem);
  });

  it('is past once a venue that closes before midnight has closed', () => {
    const dayClub = { ...club, hours: daily('12:00', '20:00') };
    expect(dateProblem(dayClub, '2027-01-16', at('2027-01-17T03:00Z'))).toBe('date-past');
    expect(bookableDates(dayClub, at('2027-01-17T03:00Z'))[0]).toBe('2027-01-17');
  });

  it('starts the bookable dates, which skip closed days', () => {
    const dates = bookableDates(closedOnSundays, halfPastMidnightOnSunday);
    expect(dates.slice(0, 2)).toEqual(['2027-01-16', '2027-01-18']);
    expect(dates.at(-1)).toBe('2027-02-15');
  });
});

describe('arrival times', () => {
  it('put 00:30 on the next calendar day, under the name of the night', () => {
    expect(arrival('2027-01-16', '00:30')).toBe(at('2027-01-17T06:30Z'));
    expect(formatNightTime('2027-01-16', at('2027-01-17T06:30Z'), club.timeZone)).toBe(
      'Saturday night, 12:30 AM',
    );
  });

  it('are in the future and end half an hour before close', () => {
    const times = arrivalOptions(club, '2027-01-16', halfPastMidnightOnSunday).map(({ time }) => time);
    expect(times).toEqual(['01:00', '01:30', '02:00', '02:30', '03:00', '03:30']);
  });

  it('rise and stay inside their own night, in every city and for any hours', () => {
    const time = fc.integer({ min: 0, max: 95 }).map((quarter) => timeOf(quarter * 15));
    fc.assert(
      fc.property(fc.constantFrom(...CITIES), fc.nat(365), time, time, ({ timeZone }, days, open, close) => {
        const venue = { ...club, timeZone, hours: daily(open, close) };
        const date = addDays('2027-01-01', days);
        const night = nightOf(venue, date)!;
        let previous = night.opensAt - 1;
        for (const option of arrivalOptions(venue, date, 0)) {
          expect(option.at).toBeGreaterThan(previous);
          expect(option.at).toBeLessThanOrEqual(night.closesAt - 30 * MINUTE);
          expect(currentDate(venue, option.at)).toBe(date);
          previous = option.at;
        }
      }),
      { seed: 16, numRuns: 200 },
    );
  });
});

describe('the night of an event', () => {
  it('is the one before for a start in the small hours, open or not', () => {
    expect(dateOfInstant(club, halfPastMidnightOnSunday)).toBe('2027-01-16');
    expect(dateOfInstant(closedOnSundays, at('2027-01-18T06:30Z'))).toBe('2027-01-17');
  });

  it('is its calendar day for an evening start', () => {
    expect(dateOfInstant(club, at('2027-01-17T02:00Z'))).toBe('2027-01-16');
  });

  it('is its calendar day at a venue that opens at midnight', () => {
    expect(dateOfInstant({ ...club, hours: daily('00:00', '08:00') }, halfPastMidnightOnSunday)).toBe(
      '2027-01-17',
    );
  });
});
