import { headcountOf } from '@banquette/core/door/verdict';
import { hasEnded } from '@banquette/core/events/draft';
import { formatSpan, formatTicketPrice } from '@banquette/core/events/labels';
import type { Ticket } from '@banquette/core/tickets/schema';
import { isUnused } from '@banquette/core/tickets/ticket';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingGate } from '@/components/booking/BookingGate';
import { CodePlate } from '@/components/booking/CodePlate';
import { eventHeading } from '@/components/booking/headings';
import { SavedCopyNote } from '@/components/booking/SavedCopyNote';
import { TicketFrame } from '@/components/booking/TicketFrame';
import { TICKET_TAGS } from '@/components/booking/wording';
import { PaymentReceipt } from '@/components/payments/PaymentReceipt';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Divider } from '@/components/ui/Divider';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';
import { useTicket } from '@/hooks/tickets/useTicket';
import { GiveBackBanner } from './GiveBackBanner';
import { TransferButton } from './TransferButton';

/** Why there is no code to show. */
function closingWord(ticket: Ticket, now: number): string | null {
  const refund =
    ticket.transferred && ticket.totalCents > 0 ? ' The refund goes to the person who paid.' : '';
  if (ticket.refundCause === 'called-off') return `This event was called off.${refund}`;
  if (ticket.refundCause === 'returned') return `You gave these tickets back.${refund}`;
  if (ticket.status === 'released') return 'The hold on these tickets ended before they were paid for.';
  return hasEnded(ticket.event, now) ? 'This event is over.' : null;
}

function TicketDetail({ ticket, query }: { ticket: Ticket; query: Live<unknown> }): ReactElement {
  const { id: ticketId, event, venue, qty, arrivedCount } = ticket;
  const now = useNow();
  const closing = closingWord(ticket, now);
  const unused = isUnused(ticket, now);

  return (
    <Screen
      header={<BarHeader title={qty === 1 ? 'Your ticket' : 'Your tickets'} back="/bookings" />}
      footer={unused && <TransferButton ticket={ticket} />}
    >
      {unused && <GiveBackBanner ticket={ticket} />}
      <TicketFrame {...eventHeading(ticket)} tag={TICKET_TAGS[ticket.status]}>
        {closing ? (
          <Text tone="muted" className="p-5">
            {closing}
          </Text>
        ) : (
          <CodePlate
            code={ticket.code}
            caption={arrivedCount > 0 ? headcountOf({ arrivedCount, size: qty }) : undefined}
          />
        )}
        <Divider dashed />
        <Facts
          className="px-5 py-3.5"
          items={[
            { label: 'Admits', value: qty },
            { label: 'Time', value: formatSpan(event, venue.timeZone) },
            { label: 'Price', value: formatTicketPrice(ticket.totalCents, ticket.currency) },
          ]}
        />
      </TicketFrame>
      <SavedCopyNote query={query} />
      {unused && ticket.offered && (
        <Banner
          tone="info"
          title="A transfer link is out"
          message="This code stops working when someone claims it."
        />
      )}
      {ticket.status !== 'refunded' && (
        <RowGroup>
          <Row
            icon="musical-notes-outline"
            label="Lineup and details"
            onPress={() => router.push(`/event/${ticket.eventId}`)}
          />
          <Row
            icon="location-outline"
            label={venue.name}
            hint={venue.address}
            onPress={() => router.push(`/venue/${ticket.venueId}`)}
          />
        </RowGroup>
      )}
      <PaymentReceipt subject={{ ticketId }} />
    </Screen>
  );
}

export function TicketScreen({ ticketId }: { ticketId: string }): ReactElement {
  const query = useTicket(ticketId);
  return (
    <BookingGate title="Your tickets" query={query}>
      {(ticket) =>
        ticket.status === 'held' ? (
          <Redirect href={`/checkout/tickets/${ticketId}`} />
        ) : (
          <TicketDetail ticket={ticket} query={query} />
        )
      }
    </BookingGate>
  );
}
