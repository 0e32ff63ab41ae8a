import { useAppLink } from '@/hooks/shared/useAppLink';
import { useCall } from '@/hooks/shared/useCall';
import { useCallQuery } from '@/hooks/shared/useCallQuery';
import type { AppError } from '@/lib/api/errors';

interface InviteLink {
  /** Null until the server has said which link works now. */
  url: string | null;
  error: AppError | null;
  retry: () => void;
  /** Turns the link off and fetches the one that follows it. */
  revoke: (onDone: () => void) => void;
}

export function useInviteLink(reservationId: string): InviteLink {
  const linkTo = useAppLink();
  // Asking again gives the same link, so it is read like any other query.
  const link = useCallQuery('createInvite', { reservationId }, { staleTime: 0 });
  const revocation = useCall('revokeInvite', { onSettled: () => link.refetch() });
  const current = link.isSuccess && link.isFetchedAfterMount && !revocation.isPending;

  return {
    url: current ? linkTo(`/invite/${link.data.inviteToken}`) : null,
    error: link.error ?? revocation.error,
    retry(): void {
      revocation.reset();
      void link.refetch();
    },
    revoke: (onSuccess) => revocation.mutate({ reservationId }, { onSuccess }),
  };
}
