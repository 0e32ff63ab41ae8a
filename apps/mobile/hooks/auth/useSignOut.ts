import { signOut } from 'firebase/auth';
import { useCallback, useEffect } from 'react';
import { useServices } from '@/hooks/shared/useServices';
import { useOwnProfile } from '@/hooks/shared/useSession';

export function useSignOut(): () => Promise<void> {
  const { auth } = useServices().firebase;
  return useCallback(() => signOut(auth), [auth]);
}

/** An account deleted on another device still has a token here for up to an hour. */
export function useSignOutWhenDeleted(): void {
  const { data, isLive } = useOwnProfile();
  const leave = useSignOut();
  const isDeleted = isLive && data === null;
  useEffect(() => {
    if (isDeleted) void leave();
  }, [isDeleted, leave]);
}
