import { refundOnCancel } from '@banquette/core/booking/refund';
import type { Reservation } from '@banquette/core/booking/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useVenue } from '@/hooks/venues/useVenue';
import { serverNow } from '@/lib/clock';

function consequence(
  { depositHeldCents, sharePaymentIds, currency }: Reservation,
  refundCents: number,
): string {
  if (depositHeldCents === 0) return 'The table goes back on sale.';
  if (refundCents === 0)
    return `The refund deadline has passed, so the venue keeps the ${formatMoneyExact(depositHeldCents, currency)} deposit.`;
  const refund = formatMoneyExact(refundCents, currency);
  return sharePaymentIds.length > 0
    ? `${refund} is refunded: you and your friends each get back what you put in.`
    : `You get ${refund} back.`;
}

/** Shows the refund and asks. If the server has another amount by then, it asks again. */
export function useCancelBooking(reservation: Reservation): { ask: () => Promise<void>; isPending: boolean } {
  const venue = useVenue(reservation.status === 'confirmed' ? reservation.venueId : null);
  const published = venue.data ? venue.data.status === 'published' : venue.error?.reason !== 'forbidden';
  const cancel = useCall('cancelReservation');

  async function askAbout(refundCents: number, title: string): Promise<void> {
    const agreed = await confirm({
      title,
      message: consequence(reservation, refundCents),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep my table',
      danger: true,
    });
    if (!agreed) return;
    cancel.mutate(
      { reservationId: reservation.id, expectedRefundCents: refundCents },
      {
        onSuccess: () => toast.success('Booking cancelled'),
        onError({ reason, details, message }) {
          if (reason === 'refund-changed')
            void askAbout(Number(details.refundCents), 'The refund has changed');
          else toast.error(message);
        },
      },
    );
  }

  return {
    ask: () => askAbout(refundOnCancel(reservation, published, serverNow()), 'Cancel this booking?'),
    isPending: cancel.isPending,
  };
}
