import { idSchema } from '@banquette/core/contract/fields';
import type { User } from '@banquette/core/people/schema';
import { matchesSearch, queryToken } from '@banquette/core/shared/text';
import type { Follow } from '@banquette/core/social/schema';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useFilledPage } from '@/hooks/shared/useFilledPage';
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
  const db = useDb();
  const { data: id } = idSchema.safeParse(userId);
  const person = useLiveDoc(id ? userDoc(db, id) : null);
  return id ? person : { ...person, data: null };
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
  return useFilledPage([typed], { ...found, items });
}

export function useSuggestedPeople(city: string): User[] {
  const [db, userId] = [useDb(), useUserId()];
  const { data = [] } = useRead(['people', 'public', city], () => readAll(publicPeopleIn(db, city)));
  return data.filter((user) => user.id !== userId);
}
