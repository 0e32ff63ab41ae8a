import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSocialCounts } from '@/hooks/social/useSocialCounts';

export function ProfileFigures(): ReactNode {
  const counts = useSocialCounts();
  const figures = [
    { label: 'Following', count: counts.following, href: '/account/people' },
    { label: 'Followers', count: counts.followers, href: '/account/people?list=followers' },
    { label: 'Bookmarks', count: counts.bookmarks, href: '/account/bookmarks' },
  ];
  return (
    <Card glass className="flex-row p-0">
      {figures.map(({ label, count, href }) => (
        <Touchable
          key={label}
          label={`${count ?? ''} ${label}`.trim()}
          onPress={() => router.push(href)}
          className="flex-1 items-center py-4"
        >
          <Text variant="heading" tabular>
            {count ?? '–'}
          </Text>
          <Text variant="detail">{label}</Text>
        </Touchable>
      ))}
    </Card>
  );
}
