import type { Reservation } from '../booking/schema';
import { tableTitle } from '../floorplan/plan';
import { formatUtc } from '../shared/dates';
import { formatCount } from '../shared/format';

export interface CalendarEntry {
  id: string;
  title: string;
  location: string;
  notes: string;
  url: string;
  startsAt: number;
  endsAt: number;
  timeZone: string;
}

const LONGEST_LINE_BYTES = 75;

/** Calendars are often shared, so the entry links to the booking and leaves its code out. */
export function calendarEntryOf(reservation: Reservation, url: string): CalendarEntry {
  const { id, venue, tableName, partySize, arriveAt, closesAt } = reservation;
  return {
    id,
    title: `Table at ${venue.name}`,
    location: `${venue.name}, ${venue.address}`,
    notes: `${tableTitle(tableName)} for ${formatCount(partySize, 'guest')}.\n${url}`,
    url,
    startsAt: arriveAt,
    endsAt: closesAt,
    timeZone: venue.timeZone,
  };
}

function escaped(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function stamp(instant: number): string {
  return formatUtc(instant, 'YYYYMMDD[T]HHmmss[Z]');
}

/** A long line goes on after a break and a space, never in the middle of a character. */
function folded(line: string): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return line.replace(/./gsu, (letter) => {
    const size = encoder.encode(letter).length;
    bytes += size;
    if (bytes <= LONGEST_LINE_BYTES) return letter;
    bytes = 1 + size;
    return `\r\n ${letter}`;
  });
}

/** The entry as an iCalendar file. */
export function toIcs(entry: CalendarEntry, now: number): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Banquette//Bookings//EN',
    'BEGIN:VEVENT',
    `UID:${entry.id}@banquette`,
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(entry.startsAt)}`,
    `DTEND:${stamp(entry.endsAt)}`,
    `SUMMARY:${escaped(entry.title)}`,
    `LOCATION:${escaped(entry.location)}`,
    `DESCRIPTION:${escaped(entry.notes)}`,
    `URL:${entry.url}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
