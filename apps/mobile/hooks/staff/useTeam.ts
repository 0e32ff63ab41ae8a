import type { CallOutput } from '@banquette/core/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useCallQuery, useInvalidateCall } from '@/hooks/shared/useCallQuery';

export function useTeam(venueId: string): UseQueryResult<CallOutput<'listStaff'>> {
  return useCallQuery('listStaff', { venueId }, { staleTime: 0 });
}

/** A call that changes the team, after which the list is read again. */
export function useTeamChange<
  Name extends 'inviteStaff' | 'withdrawInvitation' | 'changeRole' | 'revokeStaff',
>(name: Name, onDone: () => void): CallMutation<Name> {
  const invalidate = useInvalidateCall();
  return useCall(name, { onSuccess: onDone, onSettled: () => void invalidate('listStaff') });
}
