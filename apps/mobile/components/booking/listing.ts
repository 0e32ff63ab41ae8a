import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatCount } from '@banquette/core/shared/format';
import { isTicket, type Booking } from '@/hooks/booking/useBookings';
import { eventHeading, tableHeading } from './headings';
import type { TicketHeading } from './TicketFrame';
import { RESERVATION_TAGS, TICKET_TAGS, type StatusTag } from './wording';

const OFFERED: StatusTag = { label: 'A table came free', tone: 'success' };

/** A table or a ticket, as the Bookings list shows either. */
interface Listing extends Required<TicketHeading> {
  what: string;
  detail: string;
  path: string;
}

export function listingOf(booking: Booking): Listing {
  const held = booking.status === 'held';
  if (isTicket(booking)) {
    return {
      ...eventHeading(booking),
      tag: TICKET_TAGS[booking.status],
      what: formatCount(booking.qty, 'ticket'),
      detail: booking.venue.name,
      path: `${held ? '/checkout/tickets' : '/ticket'}/${booking.id}`,
    };
  }
  return {
    ...tableHeading(booking),
    tag: held && booking.source === 'waitlist' ? OFFERED : RESERVATION_TAGS[booking.status],
    what: `${tableTitle(booking.tableName)} for ${booking.partySize}`,
    detail: `${booking.zone} · ${booking.partyIds.length} going`,
    path: `${held ? '/checkout/table' : '/reservation'}/${booking.id}`,
  };
}
