import type { CancelCause, Reservation } from '@banquette/core/booking/schema';
import { canMove } from '@banquette/core/booking/states';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';

const CAUSES: Record<CancelCause, string> = {
  expired: 'The hold ran out before it was paid',
  released: 'The hold was released',
  host: 'The host cancelled this booking',
  venue: 'The venue cancelled this booking',
};

/** Why a booking did not go ahead, and what became of its deposit. */
export function StatusNotice({ reservation }: { reservation: Reservation }): ReactElement | null {
  const { status, cancellation, depositHeldCents, currency } = reservation;
  const hosting = useUserId() === reservation.hostId;
  const now = useNow();
  const kept =
    depositHeldCents > 0 && `The venue keeps the ${formatMoney(depositHeldCents, currency)} deposit.`;

  if (status === 'no_show') {
    const message = canMove(reservation, 'checked_in', now)
      ? 'The table was released. If it is still free, the door can seat you.'
      : kept || undefined;
    return <Banner title="Your party did not check in" message={message} />;
  }
  if (!cancellation) return null;

  const { cause, reason, refundedCents } = cancellation;
  const refund =
    refundedCents > 0 && `${formatMoney(refundedCents, currency)} goes back the way it was paid.`;
  return (
    <Banner
      tone="info"
      title={cause === 'host' && hosting ? 'You cancelled this booking' : CAUSES[cause]}
      message={[refund, kept, reason && `Reason: ${reason}`].filter(Boolean).join(' ')}
    />
  );
}
