import type { MapArea, Position } from '@banquette/core/discover/geo';
import type { ComponentType } from 'react';

export type { MapArea, Position };

export interface MapPin extends Position {
  id: string;
  /** Read out by screen readers. */
  label: string;
}

export interface PinMapProps {
  /** Where the map opens. It moves there again whenever it is given a new object. */
  focus: MapArea;
  pins: MapPin[];
  selectedId: string | null;
  userPosition: Position | null;
  /** A tap on a pin, or `null` for a tap on the bare map. */
  onSelect: (id: string | null) => void;
  /** Called once the map is laid out, and whenever it comes to rest. */
  onAreaChange: (area: MapArea) => void;
  /** Points along the bottom that the screen covers. The map keeps its credits above them. */
  bottomInset: number;
}

export interface MiniMapProps {
  position: Position;
  label: string;
}

export interface PositionPickerProps {
  /** Where the map looks while there is no value, such as the middle of the city. */
  center: Position;
  value: Position | null;
  onChange: (position: Position) => void;
  label: string;
}

/** Each map fills its parent, which sets the size and clips the corners. */
export interface MapService {
  PinMap: ComponentType<PinMapProps>;
  /** A still picture of one place. Touches pass through it. */
  MiniMap: ComponentType<MiniMapProps>;
  PositionPicker: ComponentType<PositionPickerProps>;
}
