import type { User } from '@banquette/core/people/schema';
import { matchesSearch, queryToken } from '@banquette/core/shared/text';
import type { Follow } from '@banquette/core/social/schema';
import { useEffect } from 'react';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import type { Paged } from '@/hooks/shared/usePages';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { userDoc } from '@/lib/api/people';
import { readAll } from '@/lib/api/refs';
import { followsOf, peopleNamed, publicPeopleIn, type FollowSide } from '@/lib/api/social';
import { SOCIAL } from './useSocialRefresh';

export function usePerson(userId: string): Live<User | null> {
  return useLiveDoc(userDoc(useDb(), userId));
}

export function useFollows(side: FollowSide): Paged<Follow> {
  const [db, userId] = [useDb(), useUserId()];
  return usePagedQuery([SOCIAL, side], userId ? followsOf(db, userId, side) : null);
}

export function usePeopleSearch(typed: string): Paged<User> {
  const [db, userId] = [useDb(), useUserId()];
  const token = queryToken(typed);
  const found = usePagedQuery(['people', token], token ? peopleNamed(db, token) : null);
  const items = found.items.filter((user) => user.id !== userId && matchesSearch(typed, user.displayName));

  // The query matches one word, so a page may hold nobody who matches them all.
  const readOn = items.length === 0 && found.hasMore && !found.error;
  useEffect(() => {
    if (readOn) found.loadMore();
  });
  return { ...found, items, isLoading: found.isLoading || readOn };
}

export function useSuggestedPeople(city: string): User[] {
  const [db, userId] = [useDb(), useUserId()];
  const { data = [] } = useRead(['people', 'public', city], () => readAll(publicPeopleIn(db, city)));
  return data.filter((user) => user.id !== userId);
}
