import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '@/lib/design/tokens';
import { cx } from './cx';
import { Footer } from './Footer';
import { useTabBarClearance } from './useTabBarClearance';
import { Wash } from './Wash';

const WIDTHS = {
  column: 'w-full max-w-column self-center',
  grid: 'w-full max-w-grid self-center',
  full: 'w-full',
};

export interface ScreenProps {
  children?: ReactNode;
  /** Stays above the content as it scrolls. */
  header?: ReactNode;
  /** Stays below it, and above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** Leaves room for the tab bar under the last row. */
  tab?: boolean;
  /** Off where the child is a list or a canvas, which then fills the screen. */
  scroll?: boolean;
  padded?: boolean;
  /** An accent glow behind the top of the screen. */
  wash?: boolean;
  onRefresh?: () => unknown;
  refreshing?: boolean;
  className?: string;
}

export function Screen({
  children,
  header,
  footer,
  width = 'column',
  tab,
  scroll = true,
  padded = true,
  wash,
  onRefresh,
  refreshing = false,
  className,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const gutter = width === 'full' ? 'px-5 wide:px-7' : 'px-5';
  const content = cx('gap-5', WIDTHS[width], padded && gutter, className);
  const belowContent = tab ? tabBarClearance : sizes.gutter + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      {wash && <Wash />}
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {!!header && <View className={cx('pb-3 pt-4 wide:pt-6', WIDTHS[width], gutter)}>{header}</View>}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingTop: 4, paddingBottom: belowContent }}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={() => void onRefresh()}
                  tintColor={colors.accent}
                  colors={[colors.accent]}
                />
              )
            }
          >
            <View className={cx('grow', content)}>{children}</View>
          </ScrollView>
        ) : (
          <View className={cx('flex-1', content)}>{children}</View>
        )}
        {!!footer && <Footer className={cx(WIDTHS[width], gutter)}>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}
