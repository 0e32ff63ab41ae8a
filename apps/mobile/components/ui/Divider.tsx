import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';

export function Divider({ dashed, className }: { dashed?: boolean; className?: string }): ReactElement {
  if (!dashed) return <View className={cx('h-px bg-hairline', className)} />;
  return (
    // iOS dashes only a whole border, so this shows the top edge of one.
    <View className={cx('h-px overflow-hidden', className)}>
      <View className="h-1 border border-dashed border-white/20" />
    </View>
  );
}
