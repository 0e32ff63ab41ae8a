import { router, useUnstableGlobalHref } from 'expo-router';
import { useCallback } from 'react';

/** Opens sign-in, which afterwards goes on to `next`: by default, back to where the person is now. */
export function useSignIn(): (next?: unknown) => void {
  const here = useUnstableGlobalHref();
  return useCallback(
    // As a press handler this is handed the event, which is no destination.
    (next) => router.push({ pathname: '/sign-in', params: { next: typeof next === 'string' ? next : here } }),
    [here],
  );
}
