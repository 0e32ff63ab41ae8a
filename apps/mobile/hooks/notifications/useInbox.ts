import type { Notification } from '@banquette/core/notifications/schema';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCall } from '@/hooks/shared/useCall';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { usePagedQuery, type Paged } from '@/hooks/shared/usePagedQuery';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { inboxOf, unreadOf } from '@/lib/api/notifications';

export function useUnread(): Live<Notification[]> {
  const db = useDb();
  const userId = useUserId();
  return useLiveQuery(['notifications', 'unread'], userId ? unreadOf(db, userId) : null);
}

/** Looking at the inbox marks it read. What was new stays marked as new until the screen is left. */
export function useInbox(): Paged<Notification> {
  const db = useDb();
  const userId = useUserId();
  const inbox = usePagedQuery(['notifications', userId], userId ? inboxOf(db, userId) : null, {
    staleTime: 0,
  });
  const unread = useUnread();
  const [justRead, setJustRead] = useState<string[]>([]);
  const markRead = useCall('markNotificationsRead', {
    onSuccess: (_output, { notificationIds }) => {
      setJustRead((earlier) => [...earlier, ...notificationIds]);
      inbox.refresh();
    },
  });

  const unreadIds = unread.data?.map(({ id }) => id) ?? [];
  const toMark = useIsFocused() && unread.isLive ? unreadIds.join() : '';
  const mark = useEffectEvent(() => markRead.mutate({ notificationIds: unreadIds }));
  useEffect(() => {
    if (toMark) mark();
  }, [toMark]);

  const fresh = new Set([...unreadIds, ...justRead]);
  return { ...inbox, items: inbox.items.map((each) => ({ ...each, read: !fresh.has(each.id) })) };
}
