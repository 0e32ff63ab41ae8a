import 'leaflet/dist/leaflet.css';
import './leaflet-dark.css';
import { divIcon, map as createMap, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { mapColors } from '@/lib/map/look';
import { PIN_SIZE } from '@/lib/map/PinFace';
import type { Position } from '@/lib/services/map';
import { StreetLayer } from './street-layer';

export const MAX_ZOOM = 18;

interface LeafletViewProps {
  center: Position;
  zoom: number;
  label: string;
  still?: boolean;
  children: (map: LeafletMap) => ReactNode;
}

/** A dark street map that fills its parent. `center` and `zoom` say only where it starts. */
export function LeafletView({
  center,
  zoom,
  label,
  still = false,
  children,
}: LeafletViewProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const open = useEffectEvent((element: HTMLElement) =>
    createMap(element, {
      center,
      zoom,
      minZoom: 3,
      maxZoom: MAX_ZOOM,
      keyboard: !still,
      zoomControl: false,
      trackResize: false,
      worldCopyJump: true,
      zoomAnimation: false,
    }),
  );

  useEffect(() => {
    if (!frame.current) return;
    const opened = open(frame.current);
    opened.attributionControl.setPrefix(false);
    new StreetLayer({ attribution: '© OpenStreetMap contributors' }).addTo(opened);
    // A screen behind another has no size, and keeps the view that it had.
    const sizes = new ResizeObserver(([entry]) => entry?.contentRect.width && opened.invalidateSize());
    sizes.observe(frame.current);
    opened.whenReady(() => setMap(opened));
    return () => {
      sizes.disconnect();
      opened.remove();
    };
  }, []);

  return (
    <>
      <div
        ref={frame}
        role={still ? 'img' : 'group'}
        aria-label={label}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: mapColors.land,
          pointerEvents: still ? 'none' : 'auto',
        }}
      />
      {map && children(map)}
    </>
  );
}

interface LeafletMarkerProps extends Position {
  map: LeafletMap;
  /** A marker with an action is a button. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function LeafletMarker({ map, lat, lng, action, children }: LeafletMarkerProps): ReactElement {
  const [face] = useState(() => document.createElement('div'));
  const interactive = action !== undefined;
  useEffect(() => {
    const icon = divIcon({ html: face, className: '', iconSize: [PIN_SIZE, PIN_SIZE] });
    const placed = marker({ lat, lng }, { icon, interactive, keyboard: false }).addTo(map);
    // With no listener, Leaflet would pass the click on to the map.
    placed.on('click', () => undefined);
    return () => void placed.remove();
  }, [map, lat, lng, face, interactive]);

  return createPortal(
    action ? (
      <button
        type="button"
        aria-label={action.label}
        onClick={action.onPress}
        style={{ borderRadius: PIN_SIZE }}
      >
        {children}
      </button>
    ) : (
      children
    ),
    face,
  );
}
