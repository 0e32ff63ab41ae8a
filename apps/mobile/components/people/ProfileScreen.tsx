import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LegalRows } from '@/components/legal/LegalRows';
import { OperationsRows } from '@/components/ops/OperationsRows';
import { confirm } from '@/components/ui/confirm';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useUpdateProfile } from '@/hooks/people/useUpdateProfile';
import { useOwnProfile, useSession } from '@/hooks/shared/useSession';
import { ProfileFigures } from './ProfileFigures';
import { ProfileHeader } from './ProfileHeader';

const SKELETON = (
  <View className="items-center gap-4 pt-8">
    <Skeleton className="h-24 w-24 rounded-pill" />
    <Skeleton className="h-14 w-48" />
    <Skeleton className="h-11 w-32 rounded-pill" />
  </View>
);

export function ProfileScreen(): ReactNode {
  const profile = useOwnProfile();
  const { account } = useSession();
  const update = useUpdateProfile({ onError: ({ message }) => toast.error(message) });
  const signOut = useSignOut();

  async function askToSignOut(): Promise<void> {
    const message = 'Your bookings stay in your account. Their offline copy leaves this device.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  }

  return (
    <Screen tab wash>
      <QueryView query={profile} skeleton={SKELETON} quiet>
        {(user) => <ProfileHeader profile={user} />}
      </QueryView>
      <ProfileFigures />
      <OperationsRows />
      <RowGroup title="Your account">
        <Row
          icon="bookmark-outline"
          label="Bookmarks"
          hint="Venues that you saved"
          onPress={() => router.push('/account/bookmarks')}
        />
        <Row
          icon="card-outline"
          label="Payment history"
          hint="Deposits, tickets and refunds"
          onPress={() => router.push('/account/payments')}
        />
        <Row
          icon="notifications-outline"
          label="Notification settings"
          hint="Messages and reminders"
          onPress={() => router.push('/account/notifications')}
        />
        <Row
          icon="at-outline"
          label="E-mail and phone"
          hint={account?.email ?? account?.phone ?? undefined}
          onPress={() => router.push('/account/contacts')}
        />
      </RowGroup>
      <RowGroup title="Privacy">
        <SwitchRow
          icon="eye-outline"
          label="Share my activity"
          hint="Followers see where you book, review and bookmark, never when you go"
          value={profile.data?.privacy === 'public'}
          disabled={!profile.data}
          onChange={(shared) => update.mutate({ privacy: shared ? 'public' : 'private' })}
        />
        <Row icon="ban-outline" label="Blocked people" onPress={() => router.push('/account/blocked')} />
      </RowGroup>
      <LegalRows />
      <RowGroup>
        <Row icon="log-out-outline" label="Sign out" onPress={askToSignOut} />
        <Row
          danger
          icon="trash-outline"
          label="Delete account"
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
