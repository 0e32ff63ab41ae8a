import type { Offer } from '@banquette/core/floorplan/offers';
import { router } from 'expo-router';
import { useCall } from '@/hooks/shared/useCall';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';
import type { AppError } from '@/lib/api/errors';
import { haptics } from '@/lib/design/haptics';
import type { BookingFloor } from './useBookingFloor';

interface Continue {
  start: () => void;
  isPending: boolean;
  error: AppError | null;
}

export function openCheckout(reservationId: string): void {
  router.push(`/checkout/table/${reservationId}`);
}

/** Holds a table and goes on to Checkout, by way of signing in where that is needed. */
export function useContinue({ date, partySize, arrival, own }: BookingFloor, { table }: Offer): Continue {
  const userId = useUserId();
  const signIn = useSignIn();
  const hold = useCall('holdTable', { onError: haptics.error });

  function start(): void {
    if (!userId) return signIn();
    const held = own.find((booking) => booking.status === 'held' && booking.tableId === table.id);
    if (held?.partySize === partySize && held.arriveAt === arrival?.at) return openCheckout(held.id);
    hold.mutate(
      { tableId: table.id, date, partySize, arriveTime: arrival?.time },
      { onSuccess: ({ reservationId }) => openCheckout(reservationId) },
    );
  }

  return { start, isPending: hold.isPending, error: hold.error };
}
