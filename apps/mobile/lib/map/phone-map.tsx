import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapViewProps,
  type Region,
} from 'react-native-maps';
import type {
  MapArea,
  MapService,
  MiniMapProps,
  PinMapProps,
  Position,
  PositionPickerProps,
} from '../services/map';
import { googleStyle } from './google-style';
import { CITY_SPAN, clusterLabel, mapColors, STREET_SPAN } from './look';
import { PinFace } from './PinFace';

const darkMap: MapViewProps = {
  provider: PROVIDER_GOOGLE,
  customMapStyle: googleStyle,
  style: StyleSheet.absoluteFill,
  pitchEnabled: false,
  rotateEnabled: false,
  toolbarEnabled: false,
  showsMyLocationButton: false,
};
const CENTRED = { x: 0.5, y: 0.5 };
const CLUSTER_PADDING = { top: 140, right: 70, bottom: 70, left: 70 };

const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const positionOf = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });

function regionOf(center: Position, latSpan: number, lngSpan = latSpan): Region {
  return { ...coordinateOf(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function areaOf(region: Region): MapArea {
  // Across the date line the width is reported as a negative number.
  const lngSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...positionOf(region), latSpan: region.latitudeDelta, lngSpan };
}

interface Cluster {
  id: number;
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
  onPress: () => void;
}

function renderCluster({ id, geometry, properties, onPress }: Cluster): ReactElement {
  const [lng, lat] = geometry.coordinates;
  return (
    <Marker
      key={`cluster-${id}`}
      coordinate={coordinateOf({ lat, lng })}
      anchor={CENTRED}
      accessibilityLabel={clusterLabel(properties.point_count)}
      onPress={onPress}
    >
      <PinFace count={properties.point_count} />
    </Marker>
  );
}

function PinMap({
  focus,
  pins,
  selectedId,
  userPosition,
  onSelect,
  onAreaChange,
  bottomInset,
}: PinMapProps): ReactElement {
  const map = useRef<MapView | null>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf(focus, focus.latSpan, focus.lngSpan));
  }, [focus, ready]);

  return (
    <ClusteredMapView
      {...darkMap}
      // The library's types call this a ref. It is the map itself.
      mapRef={(view) => (map.current = view as unknown as MapView | null)}
      initialRegion={regionOf(focus, focus.latSpan, focus.lngSpan)}
      mapPadding={ready ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      edgePadding={CLUSTER_PADDING}
      radius={44}
      animationEnabled={false}
      spiderLineColor={mapColors.label}
      renderCluster={renderCluster}
      showsUserLocation={userPosition !== null}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onAreaChange(areaOf(region))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelect(null)}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={coordinateOf(pin)}
          anchor={CENTRED}
          accessibilityLabel={pin.label}
          onPress={() => onSelect(pin.id)}
        >
          <PinFace selected={pin.id === selectedId} />
        </Marker>
      ))}
    </ClusteredMapView>
  );
}

function MiniMap({ position, label }: MiniMapProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <MapView {...darkMap} liteMode region={regionOf(position, STREET_SPAN)}>
        <Marker coordinate={coordinateOf(position)} anchor={CENTRED}>
          <PinFace />
        </Marker>
      </MapView>
    </View>
  );
}

function PositionPicker({ center, value, onChange, label }: PositionPickerProps): ReactElement {
  const map = useRef<MapView>(null);
  const { lat, lng } = value ?? center;
  useEffect(() => {
    map.current?.animateCamera({ center: coordinateOf({ lat, lng }) });
  }, [lat, lng]);

  return (
    <MapView
      {...darkMap}
      ref={map}
      accessibilityLabel={label}
      initialRegion={regionOf({ lat, lng }, value ? STREET_SPAN : CITY_SPAN)}
      onPress={({ nativeEvent }) => onChange(positionOf(nativeEvent.coordinate))}
    >
      {value && (
        <Marker
          draggable
          coordinate={coordinateOf(value)}
          anchor={CENTRED}
          onDragEnd={({ nativeEvent }) => onChange(positionOf(nativeEvent.coordinate))}
        >
          <PinFace />
        </Marker>
      )}
    </MapView>
  );
}

/** Google's map. It cannot be imported in a browser, and Android crashes on it without a key. */
export const phoneMap: MapService = { PinMap, MiniMap, PositionPicker };
