import { findCity } from '@banquette/core/shared/cities';
import type { Venue } from '@banquette/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useGestures } from '@/components/deferred/useGestures';
import { passThrough } from '@/components/ui/passThrough';
import { Photo } from '@/components/ui/Photo';
import { Poster } from '@/components/ui/Poster';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { dotted } from '../words';

export function VenueHero({ venue, height }: { venue: Venue; height: number }): ReactElement {
  const photoUri = usePhotoUri();
  // Until the carousel has loaded, or if it cannot, the still photo beneath it shows.
  const gestures = useGestures().data;
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [turned, setTurned] = useState(0);
  const uris = venue.photos.map((photo) => photoUri(photo));
  const index = turned < uris.length ? turned : 0;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <Photo
        scrim
        uri={uris[index]}
        label={`${venue.name}, photo ${index + 1}`}
        className="justify-end"
        style={{ minHeight: height }}
      >
        {gestures && size && uris.length > 1 && (
          <View aria-hidden className="absolute inset-0">
            <gestures.PhotoCarousel uris={uris} index={index} onChange={setTurned} size={size} />
          </View>
        )}
        <View className="px-5 pb-3 pt-24" style={passThrough}>
          <View className="min-h-11 flex-row items-end gap-3" style={passThrough}>
            <Text variant="eyebrow" className="pointer-events-none flex-1 pb-1.5">
              {dotted(venue.area, findCity(venue.city)?.name)}
            </Text>
            {uris.length > 1 && (
              <Touchable
                label={`Photo ${index + 1} of ${uris.length}. Show the next`}
                onPress={() => setTurned((index + 1) % uris.length)}
                className="min-h-11 justify-center rounded-pill"
              >
                <Tag tone="photo" icon="images-outline" label={`${index + 1}/${uris.length}`} />
              </Touchable>
            )}
          </View>
          <Poster role="heading" size={44} className="pointer-events-none">
            {venue.name}
          </Poster>
        </View>
      </Photo>
    </View>
  );
}
