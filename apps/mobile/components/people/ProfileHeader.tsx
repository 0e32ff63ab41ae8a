import type { User } from '@banquette/core/people/schema';
import { findCity } from '@banquette/core/shared/cities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

export function ProfileHeader({ profile }: { profile: User }): ReactNode {
  const uri = usePhotoUri();
  return (
    <View className="items-center gap-2 pt-8">
      <Avatar ring size={96} name={profile.displayName} uri={uri(profile.photoUrl, 'thumb')} />
      <Text variant="title" role="heading" numberOfLines={3} className="max-w-full pt-1 text-center">
        {profile.displayName}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon name="location-outline" size={14} tone="muted" />
        <Text variant="detail">{findCity(profile.homeCity)?.name}</Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label="Edit profile"
        className="mt-2 px-6"
        onPress={() => router.push('/account/edit')}
      />
    </View>
  );
}
