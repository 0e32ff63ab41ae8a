import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useNow } from '@/hooks/shared/useNow';
import { NotificationCard } from './NotificationCard';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const now = useNow();
  const settings = (
    <IconButton
      icon="options-outline"
      label="Notification settings"
      onPress={() => router.push('/account/notifications')}
    />
  );
  return (
    <Screen scroll={false} header={<BarHeader title="Notifications" back="/" right={settings} />}>
      <PagedList
        query={inbox}
        gap={8}
        renderItem={(notification) => <NotificationCard notification={notification} now={now} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            message="Confirmations, invites and refunds arrive here."
            action={{ label: 'Find a venue', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
