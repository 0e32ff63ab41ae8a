import { partyName } from '@banquette/core/door/bookings';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatDate } from '@banquette/core/shared/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NightPicker } from '@/components/door/NightPicker';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { useBack } from '@/components/ui/useBack';
import { useShownNight } from '@/hooks/door/useShownNight';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useTabs } from '@/hooks/orders/useTabs';
import { sizes } from '@/lib/design/tokens';
import { OpenTabsBanner } from './OpenTabsBanner';
import { TableList } from './TableList';
import { TableService } from './TableService';

const TAB_BESIDE_MENU_FROM = 700;
const TABLES_BESIDE_MENU_FROM = 1120;

export function OrdersScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const night = useShownNight();
  const tabs = useTabs(venue.id, night.date);
  const params = useLocalSearchParams<{ reservation?: string }>();
  const tablesPath = `/ops/${venue.id}/orders?date=${night.date}`;
  const closeTable = useBack(tablesPath);

  const selected = tabs.data?.find(({ id }) => id === params.reservation);
  const keepsTables = width >= TABLES_BESIDE_MENU_FROM;
  const alone = keepsTables ? undefined : selected;

  // The date goes with the table, so that its tab stays on screen through closing time.
  function select(reservation: string): void {
    if (keepsTables) router.setParams({ date: night.date, reservation });
    else router.push(`${tablesPath}&reservation=${reservation}`);
  }

  return (
    <OpsScreen
      scroll={false}
      className="gap-3"
      title={alone ? tableTitle(alone.tableName) : 'Orders'}
      eyebrow={alone ? partyName(alone) : formatDate(night.date, 'long')}
      right={
        alone ? (
          <IconButton icon="close" label="Close this table" onPress={closeTable} />
        ) : (
          <NightPicker {...night} />
        )
      }
    >
      {night.date === night.tonight && !selected && <OpenTabsBanner {...night} />}
      <QueryView
        query={tabs}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="Nobody is seated"
            message="A table gets its tab when the party checks in."
            action={{
              label: 'See the bookings',
              onPress: () => router.navigate(`/ops/${venue.id}/tonight?date=${night.date}`),
            }}
          />
        }
      >
        {(seated) => (
          <View className="flex-1 flex-row gap-4" style={{ paddingBottom: Math.max(bottom, sizes.gutter) }}>
            {!alone && (
              <View className={keepsTables ? 'w-[196px] 2xl:w-[260px]' : 'flex-1'}>
                <TableList tabs={seated} selectedId={selected?.id} onSelect={select} />
              </View>
            )}
            {selected && (
              <TableService
                key={selected.id}
                reservation={selected}
                sideBySide={width >= TAB_BESIDE_MENU_FROM}
              />
            )}
            {!selected && keepsTables && (
              <EmptyState
                icon="wine-outline"
                title="Pick a table"
                message="Its tab opens here, beside the menu."
              />
            )}
          </View>
        )}
      </QueryView>
    </OpsScreen>
  );
}
