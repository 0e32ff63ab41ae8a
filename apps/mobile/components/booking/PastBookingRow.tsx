import { formatDate } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isTicket, type Booking } from '@/hooks/booking/useBookings';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { listingOf } from './listing';
import { floorplanLike } from './navigation';

export function PastBookingRow({ booking }: { booking: Booking }): ReactElement {
  const uri = usePhotoUri();
  const { photoUrl, title, tag, what, path } = listingOf(booking);
  const date = formatDate(booking.date, 'withYear');
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-2 p-3">
      <Touchable
        label={[title, date, what, tag.label].join(', ')}
        onPress={() => router.push(path)}
        className="shrink grow basis-48 flex-row items-center gap-3"
      >
        <Photo uri={uri(photoUrl, 'thumb')} className="h-[72px] w-[72px] rounded-input" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail">{date}</Text>
          <Tag {...tag} className="mt-0.5" />
        </View>
      </Touchable>
      {!isTicket(booking) && (
        <Button
          label="Book again"
          accessibilityLabel={`Book again at ${title}`}
          variant="secondary"
          size="small"
          onPress={() => router.push(floorplanLike(booking))}
        />
      )}
    </Card>
  );
}
