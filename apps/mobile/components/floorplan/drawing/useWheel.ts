import type { Point } from '@banquette/core/floorplan/seats';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser has a wheel. On a tablet, a trackpad arrives as a pinch. */
export function useWheel(
  _view: RefObject<View | null>,
  _onZoom: (focus: Point, factor: number) => void,
): void {}
