import type { Notification, NotificationKind } from '@banquette/core/notifications/schema';
import { formatAge } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { cx } from '@/components/ui/cx';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

const GLYPHS: Record<NotificationKind, ComponentProps<typeof IconTile>> = {
  confirmed: { icon: 'checkmark-circle-outline', tone: 'success' },
  changed: { icon: 'swap-horizontal-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  refund: { icon: 'arrow-undo-outline', tone: 'success' },
  ticket: { icon: 'ticket-outline', tone: 'accent' },
  waitlist: { icon: 'hourglass-outline', tone: 'warning' },
  invite: { icon: 'mail-open-outline', tone: 'accent' },
  rsvp: { icon: 'people-outline', tone: 'info' },
  staff: { icon: 'id-card-outline', tone: 'info' },
  venue: { icon: 'storefront-outline', tone: 'info' },
};

export function NotificationCard({
  notification,
  now,
}: {
  notification: Notification;
  now: number;
}): ReactNode {
  const { kind, title, body, path, read, createdAt } = notification;
  const age = formatAge(createdAt, now);
  return (
    <Card
      label={`${read ? '' : 'New: '}${title}. ${body} ${age}`}
      onPress={() => router.push(path)}
      className={cx('flex-row gap-3', !read && 'border-accent/25 bg-accent/5')}
    >
      <IconTile {...GLYPHS[kind]} />
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{body}</Text>
        <View className="flex-row items-center gap-2 pt-1">
          {!read && <Tag label="New" tone="accent" />}
          <Text variant="micro">{age}</Text>
        </View>
      </View>
    </Card>
  );
}
