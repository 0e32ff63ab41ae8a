import type { Reservation } from '@banquette/core/booking/schema';
import { partyName } from '@banquette/core/door/bookings';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { tabOf } from '@banquette/core/orders/tab';
import { formatMoney } from '@banquette/core/shared/money';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { chosen } from '@/components/ui/chosen';
import { cx } from '@/components/ui/cx';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRound } from '@/store/rounds';
import { MinimumProgress } from './MinimumProgress';

const UNSENT = { label: 'Unsent', tone: 'warning' } as const;
const SETTLED = { label: 'Settled', tone: 'success' } as const;

interface Choice {
  selectedId: string | undefined;
  onSelect: (reservationId: string) => void;
}

function TableCard({
  reservation,
  selectedId,
  onSelect,
}: Choice & { reservation: Reservation }): ReactElement {
  const { id, tableName, ordersCents, currency } = reservation;
  const round = useRound(id);
  const tag = round ? UNSENT : tabOf(reservation).settled && SETTLED;
  const facts = [
    tableTitle(tableName),
    partyName(reservation),
    `${formatMoney(ordersCents, currency)} ordered`,
    tag && tag.label,
  ];

  return (
    <Touchable
      label={facts.filter(Boolean).join(', ')}
      {...chosen(id === selectedId)}
      onPress={() => onSelect(id)}
      className={cx('card mb-2 gap-1 rounded-input p-3', id === selectedId && 'border-accent bg-selected')}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {tableName}
        </Text>
        {tag && <Tag {...tag} />}
      </View>
      <Text variant="caption" tone="default" numberOfLines={1}>
        {partyName(reservation)}
      </Text>
      <MinimumProgress reservation={reservation} />
    </Touchable>
  );
}

export function TableList({ tabs, ...choice }: Choice & { tabs: Reservation[] }): ReactElement {
  return (
    <FlashList
      data={tabs}
      extraData={choice.selectedId}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <TableCard reservation={item} {...choice} />}
    />
  );
}
