import { useWindowDimensions } from 'react-native';
import { sizes } from '@/lib/design/tokens';

/** The live width of a screen's centred content, gutters included. */
export function useColumnWidth(width: 'column' | 'grid' = 'column'): number {
  return Math.min(useWindowDimensions().width, sizes[width]);
}
