import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/design/tokens';

/** The space to leave under a tab's content, so that its last row clears the floating bar. */
export function useTabBarClearance(): number {
  return sizes.tabBarClearance + Math.max(useSafeAreaInsets().bottom - sizes.gutter, 0);
}
