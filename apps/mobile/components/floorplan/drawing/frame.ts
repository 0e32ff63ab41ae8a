import type { Box } from '@banquette/core/floorplan/geometry';
import type { ViewStyle } from 'react-native';

export function frameStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}
