import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import type { MapService } from '@/lib/services/map';

// Leaflet needs a document as it loads, so it loads when a browser first draws a map and never on a phone.
function onDemand<Props extends object>(
  choose: (maps: MapService) => ComponentType<Props>,
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: choose(await import('./leaflet-maps')) }));
  return function OnDemand(props: Props): ReactElement {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

/** A map that needs no key. It has streets in central Chicago, and pins everywhere. */
export const browserMap: MapService = {
  PinMap: onDemand((maps) => maps.PinMap),
  MiniMap: onDemand((maps) => maps.MiniMap),
  PositionPicker: onDemand((maps) => maps.PositionPicker),
};
