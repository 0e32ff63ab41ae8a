import type { Block } from '@banquette/core/social/schema';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { blocksBy } from '@/lib/api/social';
import { useSocialRefresh } from './useSocialRefresh';

export function useBlocks(): Live<Block[]> {
  const [db, userId] = [useDb(), useUserId()];
  return useLiveQuery(['blocks'], userId ? blocksBy(db, userId) : null);
}

export function useIsBlocked(): (userId: string | null) => boolean {
  const { data = [] } = useBlocks();
  return (userId) => data.some((block) => block.blockedId === userId);
}

export function useSetBlocked(): CallMutation<'setBlocked'> {
  return useCall('setBlocked', { onSuccess: useSocialRefresh() });
}
