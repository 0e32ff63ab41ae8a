import { nightPhrase, tonightIn } from '@banquette/core/discover/city-night';
import { opensOn, type Listing } from '@banquette/core/discover/directory';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import { describeLeft } from '@/components/finder/words';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useListedVenue } from '@/hooks/discover/useListedVenue';
import { useTablesLeft } from '@/hooks/finder/useTablesLeft';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useNow } from '@/hooks/shared/useNow';
import type { Tone } from '@/lib/design/tokens';
import { dotted, starred } from './words';

export interface VenueCardProps extends Pick<BrowsedCity, 'distanceTo'> {
  listing: Listing;
  /** The night to count tables for. Null is tonight, where the venue is. */
  date: string | null;
}

interface VenueCard {
  photo: string | null;
  rating: string | null;
  place: string;
  tables: { label: string; tone: Tone } | null;
  /** The lowest minimum spend among the tables left. */
  from: string | null;
  /** All of it, for a screen reader. */
  label: string;
  open: () => void;
}

/** What every kind of venue card says. Null for a venue that was hidden after it was listed. */
export function useVenueCard({ listing, date, distanceTo }: VenueCardProps): VenueCard | null {
  const photoUri = usePhotoUri();
  const venue = useListedVenue(listing.id);
  const tonight = tonightIn(venue?.timeZone ?? 'UTC', useNow());
  const night = date ?? tonight;
  const left = useTablesLeft(venue, night);
  if (venue === null) return null;

  const notOnSale = { label: opensOn(listing, night) ? 'Not booking' : 'Closed', tone: 'muted' } as const;
  const state = left === 'not-on-sale' ? notOnSale : left && describeLeft(left);
  const tables = state && { ...state, label: `${state.label} ${nightPhrase(night, tonight)}` };
  const fromCents = left === 'not-on-sale' ? null : (left?.fromCents ?? null);
  const from = venue && fromCents !== null ? formatMoney(fromCents, venue.currency) : null;
  const rating = venue ? starred(venue) : null;
  const place = dotted(distanceTo(listing), listing.area, listing.genres.slice(0, 2).join(', '));
  return {
    photo: photoUri(venue?.photos[0], 'thumb'),
    rating,
    place,
    tables,
    from,
    label: dotted(listing.name, place, rating, tables?.label, from && `from ${from}`),
    open: () => router.push(`/venue/${listing.id}`),
  };
}
