import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useSession } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';

export function AccountButtons(): ReactElement {
  const { userId, profile } = useSession();
  const signIn = useSignIn();
  const photoUri = usePhotoUri();
  if (!userId) return <Button label="Sign in" variant="secondary" size="small" onPress={() => signIn()} />;
  return (
    <>
      <NotificationBell />
      <Touchable label="Your account" onPress={() => router.navigate('/profile')} className="rounded-pill">
        <Avatar name={profile?.displayName ?? ''} uri={photoUri(profile?.photoUrl, 'thumb')} />
      </Touchable>
    </>
  );
}
