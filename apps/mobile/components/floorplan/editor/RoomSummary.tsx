import { isTable, type Flaw } from '@banquette/core/floorplan/draft';
import { byZone } from '@banquette/core/floorplan/plan';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney, sumOf } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { DraftStore } from '@/store/floorDraft';

interface RoomSummaryProps {
  store: DraftStore;
  flaws: Map<string, Flaw>;
  currency: string;
}

/** Fills the inspector while nothing is selected. */
export function RoomSummary({ store, flaws, currency }: RoomSummaryProps): ReactElement {
  const { pieces, select } = useStore(store);
  const tables = pieces.filter(isTable).filter((table) => table.active && !flaws.has(table.key));

  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-5">
      <Text role="heading" aria-level={2} variant="heading">
        The room
      </Text>
      <Facts
        boxed
        items={[
          { label: 'On sale', value: tables.length },
          { label: 'Seats', value: sumOf(tables, (table) => table.capacity) },
          {
            label: 'Minimums',
            value: formatMoney(
              sumOf(tables, (table) => table.minSpendCents),
              currency,
            ),
          },
        ]}
      />
      {flaws.size > 0 && (
        <RowGroup title="Fix before saving">
          {[...flaws].map(([key, { sentence }]) => (
            <Row key={key} danger label={sentence} onPress={() => select(key)} />
          ))}
        </RowGroup>
      )}
      {tables.length > 0 && (
        <RowGroup title="Zones">
          {byZone(tables).map(([zone, inZone]) => (
            <Row
              key={zone}
              label={zone}
              hint={`${formatCount(inZone.length, 'table')} from ${formatMoney(Math.min(...inZone.map((table) => table.minSpendCents)), currency)}`}
              onPress={() => select(inZone[0]?.key ?? null)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption">
        Select a table to name and price it, or its whole zone. Drag it to move it, and its corner to resize
        it. Pinch or scroll to zoom.
      </Text>
    </ScrollView>
  );
}
