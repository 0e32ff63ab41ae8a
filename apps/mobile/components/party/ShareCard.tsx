import type { Reservation } from '@banquette/core/booking/schema';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatDate, formatTime } from '@banquette/core/shared/format';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Poster } from '@/components/ui/Poster';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { gradients } from '@/lib/design/tokens';

const CARD = { width: 280, height: 350 };

/** The browser's capture stretches a picture that is cropped to fit, so this one overflows at its own shape. */
function covering(aspect: number): { width: number; height: number; left: number; top: number } {
  const width = Math.max(CARD.width, CARD.height * aspect);
  const height = width / aspect;
  return { width, height, left: (CARD.width - width) / 2, top: (CARD.height - height) / 2 };
}

/** A poster of the night. It is made to be seen by anyone, so it has no code and no prices. */
export function ShareCard({ reservation, ref }: { reservation: Reservation; ref: Ref<View> }): ReactElement {
  const { venue, date, arriveAt, tableName, partySize } = reservation;
  const uri = usePhotoUri()(venue.photoUrl);
  const [aspect, setAspect] = useState(CARD.width / CARD.height);

  return (
    <View ref={ref} collapsable={false} className="justify-between overflow-hidden bg-page p-5" style={CARD}>
      <LinearGradient
        colors={gradients.missingPhoto}
        start={{ x: 0.2, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          onLoad={({ source }) => setAspect(source.width / source.height)}
          style={{ position: 'absolute', ...covering(aspect) }}
        />
      )}
      <LinearGradient colors={gradients.scrim} style={StyleSheet.absoluteFill} />
      <Text variant="eyebrow" tone="default" allowFontScaling={false}>
        Banquette
      </Text>
      <View className="gap-1.5">
        <Text variant="eyebrow" allowFontScaling={false}>
          {formatDate(date, 'long')}
        </Text>
        <Poster allowFontScaling={false}>{venue.name}</Poster>
        <Text variant="detail" tone="default" allowFontScaling={false}>
          {tableTitle(tableName)} for {partySize} · {formatTime(arriveAt, venue.timeZone)}
        </Text>
      </View>
    </View>
  );
}
