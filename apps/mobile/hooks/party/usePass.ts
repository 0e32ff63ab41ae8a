import type { Reservation } from '@banquette/core/booking/schema';
import { passSchema, type Pass } from '@banquette/core/party/schema';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { passDoc } from '@/lib/api/party';

/** A joined friend's own pass. It is off for the host, who shows the booking's code. */
export function usePass({ id, hostId }: Reservation): Live<Pass | null> {
  const db = useDb();
  const userId = useUserId();
  return useLiveDoc(userId && userId !== hostId ? passDoc(db, id, userId) : null, { copy: passSchema });
}
