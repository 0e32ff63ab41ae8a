import { accountSchema, userSchema, type Account, type User } from '@banquette/core/people/schema';
import type { AppError } from '@/lib/api/errors';
import { accountDoc, userDoc } from '@/lib/api/people';
import { useAccount } from '@/store/account';
import { useLiveDoc, type Live } from './useLive';
import { useDb } from './useServices';

export interface Session {
  userId: string | null;
  profile: User | null;
  account: Account | null;
  isPlatformAdmin: boolean;
  /** Signed in, with the profile or the account still on its way. */
  isLoading: boolean;
  error: AppError | null;
  retry: () => void;
}

export function useUserId(): string | null {
  return useAccount((account) => account.userId);
}

export function useOwnProfile(): Live<User | null> {
  const db = useDb();
  const userId = useUserId();
  return useLiveDoc(userId ? userDoc(db, userId) : null, { copy: userSchema });
}

export function useSession(): Session {
  const db = useDb();
  const userId = useUserId();
  const profile = useOwnProfile();
  const account = useLiveDoc(userId ? accountDoc(db, userId) : null, { copy: accountSchema });
  return {
    userId,
    profile: profile.data ?? null,
    account: account.data ?? null,
    isPlatformAdmin: account.data?.isPlatformAdmin ?? false,
    isLoading: profile.isLoading || account.isLoading,
    error: profile.error ?? account.error,
    retry: () => {
      profile.retry();
      account.retry();
    },
  };
}
