import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from './cx';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  /** Scrolls under the screen's gutter, to its edge. */
  bleed?: boolean;
  className?: string;
}

export function ChipRow({ children, wrap, bleed = true, className }: ChipRowProps): ReactElement {
  if (wrap) return <View className={cx('flex-row flex-wrap gap-2', className)}>{children}</View>;
  return (
    <View className={cx(bleed && '-mx-5', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={cx('items-center gap-2', bleed && 'px-5')}
      >
        {children}
      </ScrollView>
    </View>
  );
}
