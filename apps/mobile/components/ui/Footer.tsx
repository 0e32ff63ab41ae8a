import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/design/tokens';
import { cx } from './cx';

/** The bar that holds a screen's main action, clear of the home indicator. */
export function Footer({ children, className }: { children: ReactNode; className: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-hairline bg-page pt-3"
      style={{ paddingBottom: Math.max(bottom, sizes.gutter) }}
    >
      <View className={cx('gap-3', className)}>{children}</View>
    </View>
  );
}
