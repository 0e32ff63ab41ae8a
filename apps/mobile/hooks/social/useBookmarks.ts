import type { Bookmark } from '@banquette/core/social/schema';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import type { Paged } from '@/hooks/shared/usePages';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { bookmarksOf } from '@/lib/api/social';
import { SOCIAL } from './useSocialRefresh';

export function useBookmarks(): Paged<Bookmark> {
  const [db, userId] = [useDb(), useUserId()];
  return usePagedQuery([SOCIAL, 'bookmarks'], userId ? bookmarksOf(db, userId) : null);
}
