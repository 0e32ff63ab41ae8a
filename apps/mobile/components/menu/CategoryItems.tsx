import type { MenuItem } from '@banquette/core/menu/schema';
import { shifted, type MenuSection } from '@banquette/core/menu/sections';
import { formatMoney } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';
import { CategoryActions } from './CategoryActions';

function Availability({ item }: { item: MenuItem }): ReactElement {
  const save = useCall('saveMenuItem', { onError: (error) => toast.error(error.message) });
  return (
    <Switch
      label={`${item.name} is available`}
      value={save.isPending ? save.variables.available : item.available}
      onChange={(available) => !save.isPending && save.mutate({ ...item, available })}
    />
  );
}

interface CategoryItemsProps {
  section: MenuSection;
  editedId?: string;
  onEdit: (item: MenuItem) => void;
  onAdd: () => void;
  onChoose: (category: string) => void;
}

export function CategoryItems({
  section,
  editedId,
  onEdit,
  onAdd,
  onChoose,
}: CategoryItemsProps): ReactElement {
  const { id: venueId, currency } = useOpsVenue().venue;
  const { category, items } = section;
  const [sorting, setSorting] = useState(false);
  const reorder = useCall('reorderMenu', { onError: (error) => toast.error(error.message) });

  function arrow(item: MenuItem, direction: 'up' | 'down'): ReactElement {
    const step = direction === 'up' ? -1 : 1;
    return (
      <IconButton
        key={direction}
        icon={`arrow-${direction}`}
        label={`Move ${item.name} ${direction}`}
        disabled={!items[items.indexOf(item) + step]}
        onPress={() => reorder.mutate({ venueId, itemIds: shifted(items, item, step).map(({ id }) => id) })}
      />
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {category}
        </Text>
        {(items.length > 1 || sorting) && (
          <IconButton
            icon={sorting ? 'checkmark' : 'swap-vertical'}
            label={sorting ? 'Finish reordering' : 'Reorder items'}
            variant={sorting ? 'primary' : 'glass'}
            onPress={() => setSorting(!sorting)}
          />
        )}
        <CategoryActions section={section} onChoose={onChoose} />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="wine-outline"
          title="Nothing in this category"
          message="Guests do not see it until it has an item."
          action={{ label: 'Add an item', onPress: onAdd }}
        />
      ) : (
        <RowGroup>
          {items.map((item) => (
            <Row
              key={item.id}
              label={item.name}
              hint={`${formatMoney(item.priceCents, currency)}${item.available ? '' : ' · Unavailable'}`}
              selected={item.id === editedId}
              onPress={() => onEdit(item)}
              trailing={sorting ? [arrow(item, 'up'), arrow(item, 'down')] : <Availability item={item} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
