import { hasEnded } from '@banquette/core/events/draft';
import { formatTicketPrice } from '@banquette/core/events/labels';
import type { VenueEvent } from '@banquette/core/events/schema';
import { saleProblem, ticketsLeft } from '@banquette/core/tickets/stock';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BuySheet } from '@/components/tickets/BuySheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useStock } from '@/hooks/events/useEvents';

/** From this few, the footer says how many are left. */
const FEW_LEFT = 20;

function offerOf(event: VenueEvent, left: number, now: number): { headline: string; detail: string } {
  if (hasEnded(event, now)) return { headline: 'Ended', detail: 'This event is over' };
  if (event.ticketPriceCents === null) return { headline: 'No tickets', detail: 'Entry is at the door' };
  if (event.soldOut) return { headline: 'Sold out', detail: 'Every ticket is gone' };
  if (left === 0) return { headline: 'All held', detail: 'Some may come back' };
  const headline = formatTicketPrice(event.ticketPriceCents, event.currency);
  return { headline, detail: left <= FEW_LEFT ? `Only ${left} left` : 'Per ticket' };
}

interface EventFooterProps {
  event: VenueEvent;
  now: number;
  /** Given while the event's night can be booked. */
  onBookTable: (() => void) | null;
}

export function EventFooter({ event, now, onBookTable }: EventFooterProps): ReactElement {
  const stock = useStock(event);
  const [buying, setBuying] = useState(false);
  const left = stock ? ticketsLeft(stock, now) : Infinity;
  const { headline, detail } = offerOf(event, left, now);
  const onSale = !saleProblem(event, now) && !event.soldOut && left > 0;

  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <Text variant="heading">{headline}</Text>
        <Text variant="detail" tone={onSale && left <= FEW_LEFT ? 'warning' : undefined}>
          {detail}
        </Text>
      </View>
      {onSale ? (
        <Button label="Get tickets" className="min-w-40" onPress={() => setBuying(true)} />
      ) : onBookTable ? (
        <Button label="Book a table" onPress={onBookTable} />
      ) : (
        <Button
          label="See the venue"
          variant="secondary"
          onPress={() => router.push(`/venue/${event.venueId}`)}
        />
      )}
      {buying && <BuySheet event={event} left={left} onClose={() => setBuying(false)} />}
    </View>
  );
}
