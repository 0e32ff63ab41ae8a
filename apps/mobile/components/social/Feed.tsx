import type { User } from '@banquette/core/people/schema';
import { findCity } from '@banquette/core/shared/cities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { useUpdateProfile } from '@/hooks/people/useUpdateProfile';
import { useFeed } from '@/hooks/social/useFeed';
import { useSuggestedPeople } from '@/hooks/social/usePeople';
import { useSocialRefresh } from '@/hooks/social/useSocialRefresh';
import { FeedRow } from './FeedRow';
import { PersonRow } from './PersonRow';
import { RankingRail } from './RankingRail';
import { showError } from './showError';

function QuietFeed({ city }: { city: string }): ReactElement {
  const people = useSuggestedPeople(city);
  return (
    <View className="gap-2">
      <EmptyState
        icon="people-outline"
        title="Nothing here yet"
        message="Search for your friends and follow them to see where they go."
      />
      {people.length > 0 && (
        <Section title={`People in ${findCity(city)?.name ?? 'your city'}`}>
          {people.map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
        </Section>
      )}
    </View>
  );
}

export function Feed({ me }: { me: User }): ReactElement {
  const feed = useFeed();
  const refresh = useSocialRefresh();
  const updateProfile = useUpdateProfile();
  const share = (): void => updateProfile.mutate({ privacy: 'public' }, { onError: showError });
  return (
    <PagedList
      tab
      query={{ ...feed, refresh }}
      renderItem={(item) => <FeedRow item={item} />}
      empty={<QuietFeed city={me.homeCity} />}
      header={
        <View className="gap-6">
          {me.privacy === 'private' && (
            <Banner
              tone="info"
              icon="lock-closed-outline"
              title="Your activity is private"
              message="If you share it, followers see the venues, never the night or table."
              action={{ label: 'Share it', onPress: share }}
            />
          )}
          <RankingRail whole city={me.homeCity} />
          {feed.items.length > 0 && <Section title="Latest" />}
        </View>
      }
    />
  );
}
