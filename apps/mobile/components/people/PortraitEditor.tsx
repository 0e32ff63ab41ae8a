import type { User } from '@banquette/core/people/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { useUpdateProfile } from '@/hooks/people/useUpdateProfile';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

/** A photo is saved as soon as it has been chosen or removed. */
export function PortraitEditor({ profile }: { profile: User }): ReactNode {
  const uri = usePhotoUri();
  const upload = usePhotoUpload('portrait');
  const update = useUpdateProfile();
  return (
    <View className="items-center gap-4">
      <Avatar
        ring
        size={112}
        name={profile.displayName}
        uri={upload.progress?.previewUri ?? uri(profile.photoUrl, 'thumb')}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="camera-outline"
          label={upload.progress?.label ?? (profile.photoUrl ? 'Change photo' : 'Add a photo')}
          loading={upload.progress !== null}
          onPress={() => upload.pick((photoUrl) => update.mutateAsync({ photoUrl }))}
        />
        {profile.photoUrl && !upload.progress && (
          <Button
            variant="ghost"
            size="small"
            label="Remove photo"
            onPress={() =>
              update.mutate({ photoUrl: null }, { onError: ({ message }) => toast.error(message) })
            }
          />
        )}
      </View>
      {upload.error && (
        <Banner
          tone="danger"
          className="self-stretch"
          message={upload.error}
          action={upload.retry ? { label: 'Try again', onPress: upload.retry } : undefined}
        />
      )}
    </View>
  );
}
