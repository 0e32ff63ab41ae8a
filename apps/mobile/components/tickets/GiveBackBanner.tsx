import { formatMoneyExact } from '@banquette/core/shared/money';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useVenue } from '@/hooks/venues/useVenue';

/** Offers a full refund of unused tickets while their venue is suspended. */
export function GiveBackBanner({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { id: ticketId, totalCents, currency, transferred } = ticket;
  const venue = useVenue(ticket.venueId);
  const giveBack = useCall('returnTickets', { onError: (error) => toast.error(error.message) });
  const suspended = venue.data ? venue.data.status !== 'published' : venue.error?.reason === 'forbidden';
  if (!suspended) return null;

  async function ask(): Promise<void> {
    const refund = `${formatMoneyExact(totalCents, currency)} goes back to ${transferred ? 'the buyer' : 'you'}. `;
    const agreed = await confirm({
      title: 'Give your tickets back?',
      message: `${totalCents > 0 ? refund : ''}The code stops working.`,
      confirmLabel: 'Give them back',
      danger: true,
    });
    if (agreed) giveBack.mutate({ ticketId });
  }

  return (
    <Banner
      title="This venue is suspended"
      message="Your tickets still work. You can also give them back for a full refund."
      action={{ label: 'Give back', onPress: () => void ask() }}
    />
  );
}
