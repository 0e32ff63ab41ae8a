import type { MenuItem } from '@banquette/core/menu/schema';
import { MAX_QUANTITY } from '@banquette/core/orders/schema';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { haptics } from '@/lib/design/haptics';

interface MenuTileProps {
  item: MenuItem;
  currency: string;
  /** How many the round has. */
  qty: number;
  locked: boolean;
  onChange: (qty: number) => void;
}

export function MenuTile({ item, currency, qty, locked, onChange }: MenuTileProps): ReactElement {
  const price = item.available ? formatMoney(item.priceCents, currency) : 'Unavailable';

  function step(by: number): void {
    haptics.selection();
    onChange(qty + by);
  }

  return (
    <View className="w-1/2 p-1 2xl:w-1/3">
      <Touchable
        label={`Add ${item.name}, ${price}${qty > 0 ? `, ${qty} in this round` : ''}`}
        disabled={locked || !item.available || qty >= MAX_QUANTITY}
        onPress={() => step(1)}
        className={cx(
          'card min-h-[96px] grow justify-between gap-2 rounded-input p-3',
          qty > 0 && 'border-accent bg-accent/10',
          (locked || !item.available) && 'opacity-50',
        )}
      >
        <Text variant="label">{item.name}</Text>
        <Text variant="detail" tone={qty > 0 ? 'accent' : 'muted'} tabular className="pr-7">
          {qty > 0 ? `${qty} × ${price}` : price}
        </Text>
      </Touchable>
      {qty > 0 && !locked && (
        <IconButton
          icon="remove-circle-outline"
          label={`Remove one ${item.name}`}
          variant="plain"
          onPress={() => step(-1)}
          className="absolute bottom-1 right-1"
        />
      )}
    </View>
  );
}
