import type { ProfileChanges } from '@banquette/core/people/schema';
import type { UseMutationResult } from '@tanstack/react-query';
import { updateDoc } from 'firebase/firestore';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { useWrite, type WriteOptions } from '@/hooks/shared/useWrite';
import { AppError } from '@/lib/api/errors';
import { userDoc } from '@/lib/api/people';

export function useUpdateProfile(
  options?: WriteOptions<ProfileChanges, void>,
): UseMutationResult<void, AppError, ProfileChanges> {
  const db = useDb();
  const userId = useUserId();
  return useWrite(async (changes: ProfileChanges) => {
    if (!userId) throw new AppError('signed-out');
    await updateDoc(userDoc(db, userId), changes);
  }, options);
}
