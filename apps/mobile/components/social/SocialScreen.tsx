import { useDeferredValue, useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/form/SearchField';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useOwnProfile, useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';
import { usePeopleSearch } from '@/hooks/social/usePeople';
import { Feed } from './Feed';
import { PersonRow } from './PersonRow';

function PeopleFound({ typed }: { typed: string }): ReactElement {
  return (
    <PagedList
      tab
      query={usePeopleSearch(typed)}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="search-outline"
          title="Nobody by that name"
          message="Check the spelling, or try a first name."
        />
      }
    />
  );
}

export function SocialScreen(): ReactElement {
  const userId = useUserId();
  const profile = useOwnProfile();
  const signIn = useSignIn();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());

  return (
    <Screen tab scroll={false} header={<TitleHeader eyebrow="Your people" title="Social" />}>
      {userId ? (
        <>
          <SearchField value={typed} onChangeText={setTyped} placeholder="Find people" />
          {sought ? (
            <PeopleFound typed={sought} />
          ) : (
            <QueryView query={profile}>{(me) => <Feed me={me} />}</QueryView>
          )}
        </>
      ) : (
        <EmptyState
          icon="people-outline"
          title="See where your friends go"
          message="Sign in to follow people and see their favourite rooms."
          action={{ label: 'Sign in', onPress: () => signIn() }}
        />
      )}
    </Screen>
  );
}
