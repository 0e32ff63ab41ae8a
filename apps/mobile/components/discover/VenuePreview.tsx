import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VenueDetails } from './venue/VenueDetails';
import { VenueHero } from './venue/VenueHero';

const HERO_HEIGHT = 320;

/** A venue as guests would see it, framed, for a parent that scrolls. */
export function VenuePreview({ venue }: { venue: Venue }): ReactElement {
  return (
    <View
      key={venue.id}
      className="w-full max-w-column self-center overflow-hidden rounded-hero border border-hairline bg-page"
    >
      <VenueHero venue={venue} height={HERO_HEIGHT} />
      <View className="gap-6 p-5 pt-4">
        <VenueDetails preview venue={venue} />
      </View>
    </View>
  );
}
