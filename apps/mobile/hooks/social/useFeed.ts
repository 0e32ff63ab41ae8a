import type { CallOutput } from '@banquette/core/contract';
import type { FeedCursor, FeedItem } from '@banquette/core/social/calls';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCaller } from '@/hooks/shared/useCall';
import { usePages, type Paged } from '@/hooks/shared/usePages';
import { useRead } from '@/hooks/shared/useRead';
import { useUserId } from '@/hooks/shared/useSession';
import { SOCIAL } from './useSocialRefresh';

/** The activity of everyone followed, or of one person. */
export function useFeed(actorId?: string): Paged<FeedItem> {
  const call = useCaller();
  return usePages([SOCIAL, 'feed', actorId], (after: FeedCursor | null) =>
    call('getFeed', { actorId, after: after ?? undefined }),
  );
}

export function useRanking(city: string): UseQueryResult<CallOutput<'getRanking'>> {
  const call = useCaller();
  return useRead([SOCIAL, 'ranking', city, useUserId()], () => call('getRanking', { city }));
}
