import type { CallOutput } from '@banquette/core/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useCallQuery } from '@/hooks/shared/useCallQuery';

interface Invite {
  invite: UseQueryResult<CallOutput<'getInvite'>>;
  answer: CallMutation<'answerInvite'>;
}

export function useInvite(inviteToken: string): Invite {
  const invite = useCallQuery('getInvite', { inviteToken }, { staleTime: 0 });
  const answer = useCall('answerInvite', {
    // A refusal means that the invite has changed, as when the last seat has just gone.
    onSettled: (_output, error, { rsvp }) => (error || rsvp === 'declined') && invite.refetch(),
  });
  return { invite, answer };
}
