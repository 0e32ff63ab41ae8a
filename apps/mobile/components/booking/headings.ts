import type { Reservation } from '@banquette/core/booking/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { TicketHeading } from './TicketFrame';
import { nightAndTime } from './wording';

export function tableHeading({
  venue,
  date,
  arriveAt,
}: Pick<Reservation, 'venue' | 'date' | 'arriveAt'>): TicketHeading {
  return {
    photoUrl: venue.photoUrl,
    eyebrow: nightAndTime(date, arriveAt, venue.timeZone),
    title: venue.name,
  };
}

export function eventHeading({
  event,
  venue,
  date,
}: Pick<Ticket, 'event' | 'venue' | 'date'>): TicketHeading {
  return {
    // The header is a strip, which would cut through the words on a flyer.
    photoUrl: venue.photoUrl ?? event.flyerUrl,
    eyebrow: nightAndTime(date, event.startsAt, venue.timeZone),
    title: event.title,
  };
}
