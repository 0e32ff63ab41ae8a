import { getCountFromServer, type Query } from 'firebase/firestore';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { bookmarksOf, followsOf } from '@/lib/api/social';
import { SOCIAL } from './useSocialRefresh';

async function count(rows: Query<object>): Promise<number> {
  return (await getCountFromServer(rows)).data().count;
}

/** Each is undefined until it is known. */
export function useSocialCounts(): { following?: number; followers?: number; bookmarks?: number } {
  const [db, userId] = [useDb(), useUserId()];
  const lists = userId && [
    followsOf(db, userId, 'following'),
    followsOf(db, userId, 'followers'),
    bookmarksOf(db, userId),
  ];
  const { data = [] } = useRead([SOCIAL, 'counts'], lists ? () => Promise.all(lists.map(count)) : null);
  const [following, followers, bookmarks] = data;
  return { following, followers, bookmarks };
}
