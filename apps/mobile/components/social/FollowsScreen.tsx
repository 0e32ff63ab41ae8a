import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useFollows } from '@/hooks/social/usePeople';
import type { FollowSide } from '@/lib/api/social';
import { PersonRowById } from './PersonRow';

const SIDES: { value: FollowSide; label: string }[] = [
  { value: 'following', label: 'Following' },
  { value: 'followers', label: 'Followers' },
];

export function FollowsScreen(): ReactElement {
  const side = useLocalSearchParams().list === 'followers' ? 'followers' : 'following';
  const following = side === 'following';
  return (
    <Screen scroll={false} header={<BarHeader title="People" back="/profile" />}>
      <Segments label="People" options={SIDES} value={side} onChange={(list) => router.setParams({ list })} />
      <PagedList
        query={useFollows(side)}
        renderItem={(follow) => <PersonRowById userId={following ? follow.followeeId : follow.followerId} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={following ? 'You follow nobody yet' : 'No followers yet'}
            message="Find your friends by name."
            action={{ label: 'Find people', onPress: () => router.navigate('/social') }}
          />
        }
      />
    </Screen>
  );
}
