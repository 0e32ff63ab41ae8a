import type { Guest } from '@banquette/core/party/schema';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useGuests } from '@/hooks/party/useGuests';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useCall } from '@/hooks/shared/useCall';
import { useFollows, usePerson } from '@/hooks/social/usePeople';
import { rsvpTag } from './rsvp-tag';

interface FollowedRowProps {
  reservationId: string;
  userId: string;
  guest: Guest | undefined;
}

function FollowedRow({ reservationId, userId, guest }: FollowedRowProps): ReactElement | null {
  const { data: person, isLoading } = usePerson(userId);
  const uri = usePhotoUri();
  const invite = useCall('inviteGuest', { onError: (error) => toast.error(error.message) });
  if (!person) return isLoading ? <SkeletonRows count={1} /> : null;

  const button = (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${person.displayName}`}
      variant="secondary"
      size="small"
      loading={invite.isPending}
      onPress={() => invite.mutate({ reservationId, userId })}
    />
  );
  return (
    <Row
      className="-mx-4"
      label={person.displayName}
      leading={<Avatar name={person.displayName} uri={uri(person.photoUrl, 'thumb')} size={38} />}
      trailing={guest ? <Tag {...rsvpTag(guest)} /> : button}
    />
  );
}

export function FollowedPeople({ reservationId }: { reservationId: string }): ReactElement {
  const { items, isLoading, error, hasMore, isLoadingMore, loadMore } = useFollows('following');
  const { data: guests = [] } = useGuests(reservationId);

  return (
    <Section title="People you follow" className="gap-0 pt-2">
      {items.map(({ followeeId }) => (
        <FollowedRow
          key={followeeId}
          reservationId={reservationId}
          userId={followeeId}
          guest={guests.find(({ userId }) => userId === followeeId)}
        />
      ))}
      {isLoading && <SkeletonRows count={2} />}
      {!isLoading && items.length === 0 && (
        <Text variant="caption" className="pt-1">
          {error
            ? 'This list needs a connection.'
            : 'Follow friends on Social, then invite them here with a tap.'}
        </Text>
      )}
      {hasMore && (
        <Button label="Show more" variant="ghost" size="small" loading={isLoadingMore} onPress={loadMore} />
      )}
    </Section>
  );
}
