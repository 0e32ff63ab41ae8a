import { guestSchema, type Guest } from '@banquette/core/party/schema';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { guestsOf } from '@/lib/api/party';

/** The friends on a booking, without its host. */
export function useGuests(reservationId: string): Live<Guest[]> {
  return useLiveQuery(['guests', reservationId], guestsOf(useDb(), reservationId), { copy: guestSchema });
}

/** The signed-in friend's own line on the guest list. */
export function useOwnGuest(reservationId: string): Guest | undefined {
  const userId = useUserId();
  return useGuests(reservationId).data?.find((guest) => guest.userId === userId);
}
