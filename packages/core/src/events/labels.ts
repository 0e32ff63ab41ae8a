import { formatHours } from '../shared/format';
import { formatMoney } from '../shared/money';
import { wallClockOf } from '../shared/zones';
import type { VenueEvent } from './schema';

/** "10 PM – 4 AM" */
export function formatSpan(
  { startsAt, endsAt }: Pick<VenueEvent, 'startsAt' | 'endsAt'>,
  timeZone: string,
): string {
  return formatHours({
    open: wallClockOf(startsAt, timeZone).time,
    close: wallClockOf(endsAt, timeZone).time,
  });
}

export function formatTicketPrice(cents: number, currency: string): string {
  return cents === 0 ? 'Free' : formatMoney(cents, currency);
}
