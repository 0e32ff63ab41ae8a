import { nightName } from '@banquette/core/discover/city-night';
import type { VenueEvent } from '@banquette/core/events/schema';
import { formatRating } from '@banquette/core/reviews/rating';
import { formatTime } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { Venue } from '@banquette/core/venues/schema';

/** The facts that there are, on one line. */
export function dotted(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function starred(venue: Pick<Venue, 'ratingAvg' | 'ratingCount'>): string {
  return `${venue.ratingCount > 0 ? '★ ' : ''}${formatRating(venue)}`;
}

export function eventWhen({ date, startsAt, venue }: VenueEvent, tonight: string): string {
  return dotted(nightName(date, tonight), formatTime(startsAt, venue.timeZone).replace(':00', ''));
}

export function ticketOffer({ ticketPriceCents, currency }: VenueEvent): string | null {
  if (ticketPriceCents === null) return null;
  return ticketPriceCents === 0 ? 'Free tickets' : `Tickets ${formatMoney(ticketPriceCents, currency)}`;
}

export const NOT_LOCATED = 'We could not find you. Check that location is allowed in your settings.';
