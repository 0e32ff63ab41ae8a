import { formatTicketPrice } from '@banquette/core/events/labels';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { Ticket } from '@banquette/core/tickets/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingGate } from '@/components/booking/BookingGate';
import { eventHeading } from '@/components/booking/headings';
import { OpenBooking } from '@/components/booking/OpenBooking';
import { TicketFrame } from '@/components/booking/TicketFrame';
import { Checkout } from '@/components/payments/Checkout';
import { Term } from '@/components/payments/Term';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { useCaller } from '@/hooks/shared/useCall';
import { useTicket } from '@/hooks/tickets/useTicket';

function TicketCheckout({ ticket }: { ticket: Ticket }): ReactElement {
  const { id: ticketId, status, holdExpiresAt, qty, totalCents, currency, venue } = ticket;
  const call = useCaller();
  const eventPage = `/event/${ticket.eventId}` as const;

  return (
    <Checkout
      subject={{ ticketId }}
      prompt={{ amountCents: totalCents, currency, merchant: venue.name }}
      hold={{
        status,
        holdExpiresAt,
        release: () => call('releaseTickets', { ticketId }),
        again: { label: 'Back to the event', onPress: () => router.dismissTo(eventPage) },
      }}
      back={eventPage}
      paidMessage={qty === 1 ? 'Your ticket is booked' : 'Your tickets are booked'}
    >
      <TicketFrame {...eventHeading(ticket)}>
        <View className="gap-3 p-5">
          <LineItem
            label={formatCount(qty, 'ticket')}
            value={totalCents === 0 ? 'Free' : `${formatTicketPrice(totalCents / qty, currency)} each`}
          />
          <LineItem strong label="Total" value={formatMoneyExact(totalCents, currency)} />
        </View>
        <Divider dashed />
        <View className="gap-4 p-5">
          <Term icon="location-outline" title={venue.name} detail={venue.address} />
          <Term
            icon="swap-horizontal"
            title={totalCents === 0 ? 'Yours to pass on' : 'Non-refundable, but yours to pass on'}
            detail={`If you cannot go, send the order to a friend.${totalCents === 0 ? '' : ' If the event is called off, you are refunded in full.'}`}
          />
        </View>
      </TicketFrame>
    </Checkout>
  );
}

export function TicketCheckoutScreen({ ticketId }: { ticketId: string }): ReactElement {
  return (
    <BookingGate title="Checkout" query={useTicket(ticketId)}>
      {(ticket) =>
        ticket.status === 'held' || ticket.status === 'released' ? (
          <TicketCheckout ticket={ticket} />
        ) : (
          <OpenBooking path={`/ticket/${ticketId}`} />
        )
      }
    </BookingGate>
  );
}
