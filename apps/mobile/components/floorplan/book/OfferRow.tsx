import { isFree, type Offer } from '@banquette/core/floorplan/offers';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { chosen } from '@/components/ui/chosen';
import { cx } from '@/components/ui/cx';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { haptics } from '@/lib/design/haptics';
import { guestLook } from './looks';

export function OfferRow({ floor, offer }: { floor: BookingFloor; offer: Offer }): ReactElement {
  const { table, state } = offer;
  const { label, caption, starred } = guestLook(offer, floor);
  const isChosen = offer === floor.chosen;

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...chosen(isChosen)}
      className={cx(
        'min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-selected',
        isChosen && 'bg-selected',
      )}
      onPress={() => {
        haptics.selection();
        floor.choose({ table: table.id });
      }}
    >
      <View className="flex-1">
        <Text variant="label" tone={isFree(offer) ? 'default' : 'muted'}>
          {tableTitle(table.name)}
        </Text>
        <Text variant="caption">{`${table.zone} · Seats ${table.capacity}`}</Text>
      </View>
      <View>
        {starred && <Tag label="Best fit" tone="accent" icon="star" />}
        {!isFree(offer) && (
          <Tag
            label={state === 'too-small' ? 'Too small' : caption}
            tone={state === 'held' ? 'warning' : 'neutral'}
          />
        )}
      </View>
      <Text variant="strong" tone={isFree(offer) ? 'success' : 'muted'} tabular>
        {formatMoney(offer.minSpendCents, floor.venue.currency)}
      </Text>
    </Pressable>
  );
}
