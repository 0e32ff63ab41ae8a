import type { User } from '@banquette/core/people/schema';
import { findCity } from '@banquette/core/shared/cities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useUserId } from '@/hooks/shared/useSession';
import { useFeed } from '@/hooks/social/useFeed';
import { usePerson } from '@/hooks/social/usePeople';
import { useFollow } from '@/hooks/social/useToggles';
import { FeedRow } from './FeedRow';
import { FollowButton } from './FollowButton';
import { PersonMenu } from './PersonMenu';

interface ProfileProps {
  person: User;
  isMe: boolean;
}

function NoActivity({ person, isMe }: ProfileProps): ReactElement {
  const { on } = useFollow(person.id);
  if (!isMe && person.privacy === 'private') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Private"
        message="They keep their activity to themselves."
      />
    );
  }
  if (!isMe && !on)
    return <EmptyState icon="eye-outline" title="For followers" message="Follow to see where they go." />;
  return (
    <EmptyState
      icon="moon-outline"
      title="No activity yet"
      message="Bookings, reviews and bookmarks show here."
    />
  );
}

function Profile({ person, isMe }: ProfileProps): ReactElement {
  const uri = usePhotoUri();
  const feed = useFeed(person.id);
  // The profile is live, so what is on screen goes the moment they turn private.
  const items = isMe || person.privacy === 'public' ? feed.items : [];
  return (
    <PagedList
      query={{ ...feed, items }}
      renderItem={(item) => <FeedRow item={item} />}
      empty={<NoActivity person={person} isMe={isMe} />}
      header={
        <View className="gap-5 pb-3">
          <View className="items-center gap-1">
            <Avatar ring size={96} name={person.displayName} uri={uri(person.photoUrl, 'thumb')} />
            <Text variant="heading" className="mt-3 text-center">
              {person.displayName}
            </Text>
            <Text variant="detail">{findCity(person.homeCity)?.name}</Text>
          </View>
          {!isMe && <FollowButton main person={person} />}
        </View>
      }
    />
  );
}

export function PersonScreen({ userId }: { userId: string }): ReactElement {
  const found = usePerson(userId);
  const isMe = useUserId() === userId;
  const menu = found.data && !isMe ? <PersonMenu person={found.data} /> : undefined;
  return (
    <Screen wash scroll={false} header={<BarHeader title="Profile" back="/social" right={menu} />}>
      <QueryView
        query={found}
        empty={
          <EmptyState
            icon="person-outline"
            title="No such person"
            message="The account may have been deleted."
          />
        }
      >
        {(person) => <Profile person={person} isMe={isMe} />}
      </QueryView>
    </Screen>
  );
}
