import { deleteDoc, setDoc, type DocumentReference } from 'firebase/firestore';
import { useLiveDoc } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';
import { useWrite } from '@/hooks/shared/useWrite';
import type { AppError } from '@/lib/api/errors';
import { bookmarkDoc, followDoc } from '@/lib/api/social';
import { serverNow } from '@/lib/clock';
import { useSocialRefresh } from './useSocialRefresh';

interface Toggle {
  on: boolean;
  isLoading: boolean;
  /** Sends a visitor to sign in first. */
  toggle: (onError: (error: AppError) => void) => void;
}

/** A document of the person's own whose existence is all that it says. */
function useToggle(ref: DocumentReference<object> | null, fields: object): Toggle {
  const { data, isLoading } = useLiveDoc(ref);
  const signIn = useSignIn();
  const on = !!data;
  const write = useWrite(
    (target: DocumentReference<object>) =>
      on ? deleteDoc(target) : setDoc(target, { ...fields, createdAt: Math.round(serverNow()) }),
    { onSuccess: useSocialRefresh() },
  );
  return { on, isLoading, toggle: (onError) => (ref ? write.mutate(ref, { onError }) : signIn()) };
}

export function useFollow(followeeId: string): Toggle {
  const [db, followerId] = [useDb(), useUserId()];
  return useToggle(followerId ? followDoc(db, followerId, followeeId) : null, { followerId, followeeId });
}

export function useBookmark(venueId: string): Toggle {
  const [db, userId] = [useDb(), useUserId()];
  return useToggle(userId ? bookmarkDoc(db, userId, venueId) : null, { userId, venueId });
}
