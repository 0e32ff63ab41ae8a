import { useLiveDoc } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { userDoc } from '@/lib/api/people';

/** The log holds people by id alone, so that a deleted account leaves no name in it. */
export function useNameOf(userId: string | null): string | null {
  const db = useDb();
  const { data: person } = useLiveDoc(userId ? userDoc(db, userId) : null);
  if (!userId) return null;
  return person === null ? 'A deleted account' : (person?.displayName ?? '…');
}
