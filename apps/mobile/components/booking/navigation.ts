import type { Reservation } from '@banquette/core/booking/schema';
import { wallClockOf } from '@banquette/core/shared/zones';
import type { Href } from 'expo-router';

/** The floorplan, starting from this booking's party, table and time. */
export function floorplanLike(
  { venueId, venue, partySize, tableId, arriveAt }: Reservation,
  date?: string,
): Href {
  const { time } = wallClockOf(arriveAt, venue.timeZone);
  return {
    pathname: '/book/[venueId]',
    params: { venueId, party: partySize, table: tableId, time, ...(date && { date }) },
  };
}
