import { formatSpan, formatTicketPrice } from '@banquette/core/events/labels';
import type { VenueEvent } from '@banquette/core/events/schema';
import { formatDate } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { cx } from '@/components/ui/cx';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useStock } from '@/hooks/events/useEvents';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

interface ManagedEventRowProps {
  event: VenueEvent;
  selected: boolean;
  onPress: () => void;
}

export function ManagedEventRow({ event, selected, onPress }: ManagedEventRowProps): ReactElement {
  const uri = usePhotoUri();
  const stock = useStock(event);
  const { title, ticketPriceCents, featured } = event;
  const when = `${formatDate(event.date)} · ${formatSpan(event, event.venue.timeZone)}`;
  const price =
    ticketPriceCents === null ? 'No tickets' : formatTicketPrice(ticketPriceCents, event.currency);
  const sales = stock ? `${price} · ${stock.sold}${stock.cap ? ` of ${stock.cap}` : ''} sold` : price;

  return (
    <Card
      label={`${title}, ${when}, ${sales}${featured ? ', featured' : ''}`}
      onPress={onPress}
      className={cx('flex-row items-center gap-4 p-3', selected && 'border-accent/60')}
    >
      <Photo uri={uri(event.flyerUrl, 'thumb')} className="size-[88px] rounded-input" />
      <View className="flex-1 gap-1 pr-1">
        <Text variant="eyebrow" className="tracking-[1px]">
          {when}
        </Text>
        <Text variant="section" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="detail">{sales}</Text>
          {event.soldOut && <Tag label="Sold out" tone="success" />}
          {featured && <Tag label="Featured" tone="accent" icon="star" />}
        </View>
        {!!stock?.cap && (
          <ProgressBar
            label="Tickets sold"
            value={stock.sold / stock.cap}
            tone={event.soldOut ? 'success' : 'accent'}
            className="mt-1 max-w-72"
          />
        )}
      </View>
    </Card>
  );
}
