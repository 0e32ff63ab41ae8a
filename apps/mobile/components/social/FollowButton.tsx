import type { User } from '@banquette/core/people/schema';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsBlocked, useSetBlocked } from '@/hooks/social/useBlocks';
import { useFollow } from '@/hooks/social/useToggles';
import { showError } from './showError';

interface FollowButtonProps {
  person: User;
  /** The one main action of its screen. */
  main?: boolean;
}

/** Follows or unfollows. For someone who is blocked, it unblocks. */
export function FollowButton({ person, main }: FollowButtonProps): ReactElement {
  const { on, isLoading, toggle } = useFollow(person.id);
  const blocked = useIsBlocked()(person.id);
  const block = useSetBlocked();
  const action = blocked ? 'Unblock' : on ? 'Unfollow' : 'Follow';

  function press(): void {
    if (blocked) block.mutate({ userId: person.id, blocked: false }, { onError: showError });
    else
      toggle((error) =>
        showError(error.reason === 'forbidden' ? { message: 'You cannot follow this person.' } : error),
      );
  }

  return (
    <Button
      label={action}
      accessibilityLabel={`${action} ${person.displayName}`}
      icon={action === 'Follow' ? 'add' : undefined}
      variant={main && action === 'Follow' ? 'primary' : 'secondary'}
      size={main ? 'large' : 'small'}
      disabled={isLoading}
      loading={block.isPending}
      onPress={press}
    />
  );
}
