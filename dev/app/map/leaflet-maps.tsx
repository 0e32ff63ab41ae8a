import type { LeafletKeyboardEvent, Map as LeafletMap, LeafletMouseEvent, LatLng } from 'leaflet';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { PinFace } from '@/lib/map/PinFace';
import type { MiniMapProps, PositionPickerProps } from '@/lib/services/map';
import { LeafletMarker, LeafletView } from './LeafletView';

export { PinMap } from './LeafletPinMap';

export function MiniMap({ position, label }: MiniMapProps): ReactElement {
  const { lat, lng } = position;
  return (
    <LeafletView key={`${lat},${lng}`} still center={{ lat, lng }} zoom={14} label={label}>
      {(map) => (
        <LeafletMarker map={map} lat={lat} lng={lng}>
          <PinFace />
        </LeafletMarker>
      )}
    </LeafletView>
  );
}

function Picked({
  map,
  center,
  value,
  onChange,
}: PositionPickerProps & { map: LeafletMap }): ReactElement | null {
  const pick = useEffectEvent((at: LatLng) => onChange({ lat: at.lat, lng: at.wrap().lng }));
  useEffect(() => {
    const handlers = {
      click: ({ latlng }: LeafletMouseEvent): void => pick(latlng),
      // The arrow keys move the map, and Enter drops the pin in its middle.
      keydown: ({ originalEvent }: LeafletKeyboardEvent): void => {
        if (originalEvent.key === 'Enter') pick(map.getCenter());
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);
  const { lat, lng } = value ?? center;
  useEffect(() => {
    if (!map.getBounds().contains({ lat, lng })) map.panTo({ lat, lng });
  }, [map, lat, lng]);

  return (
    value && (
      <LeafletMarker map={map} lat={lat} lng={lng}>
        <PinFace />
      </LeafletMarker>
    )
  );
}

export function PositionPicker(props: PositionPickerProps): ReactElement {
  return (
    <LeafletView center={props.value ?? props.center} zoom={14} label={props.label}>
      {(map) => <Picked {...props} map={map} />}
    </LeafletView>
  );
}
