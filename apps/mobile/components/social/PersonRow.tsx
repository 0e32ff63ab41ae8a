import type { User } from '@banquette/core/people/schema';
import { findCity } from '@banquette/core/shared/cities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { usePerson } from '@/hooks/social/usePeople';
import { FollowButton } from './FollowButton';

export function PersonRow({ person }: { person: User }): ReactElement {
  const uri = usePhotoUri();
  return (
    <Row
      className="rounded-card border border-hairline bg-surface"
      label={person.displayName}
      hint={findCity(person.homeCity)?.name}
      leading={<Avatar name={person.displayName} uri={uri(person.photoUrl, 'thumb')} />}
      trailing={<FollowButton person={person} />}
      onPress={() => router.push(`/person/${person.id}`)}
    />
  );
}

export function PersonRowById({ userId }: { userId: string }): ReactElement {
  return (
    <QueryView
      quiet
      query={usePerson(userId)}
      empty={null}
      skeleton={<Skeleton className="h-[70px] rounded-card" />}
    >
      {(person) => <PersonRow person={person} />}
    </QueryView>
  );
}
