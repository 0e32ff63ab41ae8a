import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { InlineSheet } from '@/components/ui/InlineSheet';
import { passThrough } from '@/components/ui/passThrough';
import { useTabBarClearance } from '@/components/ui/useTabBarClearance';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useListingsInView, type ListingsInView } from '@/hooks/discover/useListingsInView';
import { haptics } from '@/lib/design/haptics';
import { gradients, sizes } from '@/lib/design/tokens';
import type { MapArea, MapService, Position } from '@/lib/services/map';
import { VenueRow } from '../VenueRow';

interface VenueMapProps {
  map: MapService;
  browsed: BrowsedCity;
  focus: MapArea;
  userPosition: Position | null;
  header: ReactElement;
}

function Notice({ error, retry, isLoading, isPartial, listings }: ListingsInView): ReactElement | null {
  if (error) return <Banner message={error.message} action={{ label: 'Try again', onPress: retry }} />;
  if (isPartial) return <Banner tone="info" message="Zoom in to see every venue." />;
  if (isLoading || listings.length > 0) return null;
  return <Banner tone="info" title="No venues here yet" message="Move the map, or choose another city." />;
}

export function VenueMap({ map, browsed, focus, userPosition, header }: VenueMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useTabBarClearance() - sizes.gutter;
  const [area, setArea] = useState<MapArea | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const inView = useListingsInView(area ?? focus);
  const { listings } = inView;
  const pins = useMemo(
    () => listings.map(({ id, name, lat, lng }) => ({ id, label: name, lat, lng })),
    [listings],
  );
  const selected = listings.find(({ id }) => id === selectedId);

  function select(id: string | null): void {
    if (id) haptics.selection();
    setSelectedId(id);
  }

  return (
    <View className="flex-1 overflow-hidden bg-raised">
      <View className="z-10" style={[passThrough, { paddingTop: insets.top }]}>
        <View className="pointer-events-none absolute inset-x-0 -bottom-16 top-0">
          <LinearGradient
            colors={gradients.scrim}
            start={{ x: 0, y: 1 }}
            end={{ x: 0, y: 0.2 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="w-full max-w-grid gap-3 self-center px-5 pt-4 wide:pt-6" style={passThrough}>
          {header}
          <View className="max-w-column rounded-input bg-page">
            <Notice {...inView} />
          </View>
        </View>
      </View>
      <map.PinMap
        focus={focus}
        pins={pins}
        selectedId={selectedId}
        userPosition={userPosition}
        bottomInset={aboveTabBar}
        onSelect={select}
        onAreaChange={setArea}
      />
      <InlineSheet
        open={selected !== undefined}
        onClose={() => select(null)}
        label={selected?.name ?? ''}
        bottomInset={aboveTabBar}
      >
        {selected && <VenueRow onSheet listing={selected} date={null} distanceTo={browsed.distanceTo} />}
      </InlineSheet>
    </View>
  );
}
