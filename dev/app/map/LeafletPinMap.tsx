import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import Supercluster from 'supercluster';
import { colors } from '@/lib/design/tokens';
import { clusterLabel } from '@/lib/map/look';
import { PIN_SIZE, PinFace } from '@/lib/map/PinFace';
import type { MapArea, MapPin, PinMapProps } from '@/lib/services/map';
import { LeafletMarker, LeafletView, MAX_ZOOM } from './LeafletView';

const USER_DOT = {
  width: 18,
  height: 18,
  margin: 15,
  borderRadius: 9,
  border: `3px solid ${colors.ink}`,
  background: colors.info,
};

function areaOf(map: LeafletMap): MapArea {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  return {
    lat,
    lng,
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lngSpan: bounds.getEast() - bounds.getWest(),
  };
}

function zoomToShow(map: LeafletMap, focus: MapArea): number {
  const shown = areaOf(map);
  return Math.round(
    map.getZoom() + Math.log2(Math.min(shown.latSpan / focus.latSpan, shown.lngSpan / focus.lngSpan) || 1),
  );
}

function Pins({
  map,
  focus,
  pins,
  selectedId,
  userPosition,
  onSelect,
  onAreaChange,
  bottomInset,
}: PinMapProps & { map: LeafletMap }): ReactElement {
  const [view, setView] = useState(() => ({ bounds: map.getBounds(), zoom: map.getZoom() }));
  const onRest = useEffectEvent(() => {
    setView({ bounds: map.getBounds(), zoom: map.getZoom() });
    onAreaChange(areaOf(map));
  });
  const onClick = useEffectEvent(() => onSelect(null));
  useEffect(() => {
    const handlers = { moveend: (): void => onRest(), click: (): void => onClick() };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);
  useEffect(() => void map.setView(focus, zoomToShow(map, focus)), [map, focus]);
  useEffect(
    () => map.attributionControl.getContainer()?.style.setProperty('bottom', `${bottomInset}px`),
    [map, bottomInset],
  );

  const clusters = useMemo(
    () =>
      new Supercluster<MapPin>({ radius: PIN_SIZE, extent: 256, maxZoom: MAX_ZOOM - 1 }).load(
        pins.map((pin) => ({
          type: 'Feature',
          properties: pin,
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        })),
      ),
    [pins],
  );
  const around = view.bounds.pad(0.1);
  const shown = clusters.getClusters(
    [around.getWest(), around.getSouth(), around.getEast(), around.getNorth()],
    view.zoom,
  );

  return (
    <>
      {userPosition && (
        <LeafletMarker map={map} {...userPosition}>
          <div style={USER_DOT} />
        </LeafletMarker>
      )}
      {shown.map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if ('cluster' in properties) {
          const { cluster_id: id, point_count: count } = properties;
          const onPress = (): void => void map.setView({ lat, lng }, clusters.getClusterExpansionZoom(id));
          return (
            <LeafletMarker
              key={id}
              map={map}
              lat={lat}
              lng={lng}
              action={{ label: clusterLabel(count), onPress }}
            >
              <PinFace count={count} />
            </LeafletMarker>
          );
        }
        const { id, label } = properties;
        return (
          <LeafletMarker
            key={id}
            map={map}
            lat={lat}
            lng={lng}
            action={{ label, onPress: () => onSelect(id) }}
          >
            <PinFace selected={id === selectedId} />
          </LeafletMarker>
        );
      })}
    </>
  );
}

export function PinMap(props: PinMapProps): ReactElement {
  return (
    <LeafletView center={props.focus} zoom={13} label="Map of venues">
      {(map) => <Pins {...props} map={map} />}
    </LeafletView>
  );
}
