import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnread } from '@/hooks/notifications/useInbox';
import { useUserId } from '@/hooks/shared/useSession';

export function NotificationBell(): ReactNode {
  const userId = useUserId();
  const count = useUnread().data?.length ?? 0;
  if (!userId) return null;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Notifications, ${count} new` : 'Notifications'}
      badge={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
