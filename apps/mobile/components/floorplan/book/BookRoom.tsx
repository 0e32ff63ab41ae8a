import type { Venue } from '@banquette/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { InlineSheet } from '@/components/ui/InlineSheet';
import { Screen } from '@/components/ui/Screen';
import { useWide } from '@/components/ui/useWide';
import { useBookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { sizes } from '@/lib/design/tokens';
import { FloorStatus } from './FloorStatus';
import { NextStep } from './NextStep';
import { NightAndParty } from './NightAndParty';
import { RoomView } from './RoomView';
import { TableList } from './TableList';
import { TablePanel } from './TablePanel';

/** The sheet's handle, and a gap between it and the room. */
const ABOVE_SHEET_CONTENT = 40;

export function BookRoom({ venue }: { venue: Venue }): ReactElement {
  const floor = useBookingFloor(venue);
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const [asList, setAsList] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const { chosen, date, offers } = floor;

  const panel = chosen && <TablePanel key={`${date} ${chosen.table.id}`} floor={floor} offer={chosen} />;
  const underSheet = chosen && !wide ? panelHeight + ABOVE_SHEET_CONTENT : 0;
  const header = (
    <BarHeader
      title={venue.name}
      back={`/venue/${venue.id}`}
      subtitle={<FloorStatus floor={floor} />}
      right={
        !wide &&
        offers.length > 0 && (
          <IconButton
            icon={asList ? 'grid-outline' : 'list-outline'}
            label={asList ? 'Show the floorplan' : 'Show as a list'}
            onPress={() => setAsList(!asList)}
          />
        )
      }
    />
  );

  return (
    <View className="flex-1">
      <Screen scroll={false} width={wide ? 'grid' : 'column'} header={header}>
        <View
          className="flex-1 flex-row gap-5"
          style={{ marginBottom: Math.max(insets.bottom, sizes.gutter) + underSheet }}
        >
          <View className="flex-1 gap-2.5">
            <NightAndParty floor={floor} />
            {floor.isReady && floor.reconnecting && (
              <Banner icon="sync-outline" title="Reconnecting" message="Tables may have changed since." />
            )}
            <RoomView floor={floor} asList={asList && !wide} />
            {!wide && !chosen && <NextStep floor={floor} />}
          </View>
          {wide && offers.length > 0 && (
            <View className="w-[400px] gap-4">
              <ScrollView className="max-h-full shrink-0 grow-0">
                {panel ? <Card className="bg-raised p-5">{panel}</Card> : <NextStep floor={floor} />}
              </ScrollView>
              <TableList floor={floor} />
            </View>
          )}
        </View>
      </Screen>
      <InlineSheet
        open={!wide && !!chosen}
        label="Table details"
        onClose={() => floor.choose({ table: undefined })}
      >
        <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>{panel}</View>
      </InlineSheet>
    </View>
  );
}
