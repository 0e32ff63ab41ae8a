import { MAX_PHOTOS } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useVenuePhotos } from '@/hooks/venues/useVenuePhotos';

export function PhotosEditor(): ReactElement {
  const { venue } = useOpsVenue();
  const uri = usePhotoUri();
  const { add, remove, moveTo, busy, progress, error, retry } = useVenuePhotos(venue);
  const count = venue.photos.length;

  async function askToRemove(photo: string): Promise<void> {
    if (await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove photo', danger: true }))
      remove(photo);
  }

  return (
    <View className="gap-4">
      <Text tone="muted">
        Up to {MAX_PHOTOS}. The first is the cover on Discover, so lead with the room on a full night. Changes
        are saved as you make them.
      </Text>
      {count > 0 && (
        <View className="-m-1.5 flex-row flex-wrap">
          {venue.photos.map((photo, index) => (
            <View key={photo} className="w-1/2 p-1.5">
              <Photo
                uri={uri(photo, 'thumb')}
                label={`Photo ${index + 1}`}
                className="h-44 justify-between rounded-input p-1.5"
              >
                <View className="flex-row items-start justify-between">
                  <Tag tone="photo" label={index === 0 ? 'Cover' : String(index + 1)} className="m-1" />
                  <IconButton
                    icon="trash-outline"
                    label={`Remove photo ${index + 1}`}
                    variant="photo"
                    disabled={busy}
                    onPress={() => askToRemove(photo)}
                  />
                </View>
                <View className="flex-row justify-between">
                  <IconButton
                    icon="arrow-back"
                    label={`Move photo ${index + 1} earlier`}
                    variant="photo"
                    disabled={busy || index === 0}
                    onPress={() => moveTo(photo, index - 1)}
                  />
                  <IconButton
                    icon="arrow-forward"
                    label={`Move photo ${index + 1} later`}
                    variant="photo"
                    disabled={busy || index === count - 1}
                    onPress={() => moveTo(photo, index + 1)}
                  />
                </View>
              </Photo>
            </View>
          ))}
        </View>
      )}
      {progress && (
        <Card glass className="flex-row items-center gap-3 rounded-input p-3">
          <Photo uri={progress.previewUri} className="h-12 w-12 rounded-tile" />
          <View className="flex-1 gap-2">
            <Text variant="label">{progress.label}</Text>
            <ProgressBar label="Upload" value={progress.fraction} />
          </View>
        </Card>
      )}
      {error && (
        <Banner
          tone="danger"
          message={error}
          action={retry ? { label: 'Try again', onPress: retry } : undefined}
        />
      )}
      <Button label="Add photos" icon="images-outline" disabled={busy || count >= MAX_PHOTOS} onPress={add} />
    </View>
  );
}
