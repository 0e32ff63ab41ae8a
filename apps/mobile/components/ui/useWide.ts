import { useWindowDimensions } from 'react-native';
import { sizes } from '@/lib/design/tokens';

export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
