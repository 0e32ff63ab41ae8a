import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durations } from '@/lib/design/tokens';
import { cx } from './cx';

/** A pulsing block. Give it the size and radius of what will take its place. */
export function Skeleton({
  className,
  style,
}: {
  className?: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const light = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({ opacity: light.get() }));
  useEffect(() => light.set(withRepeat(withTiming(1, { duration: durations.slow * 2 }), -1, true)), [light]);

  return (
    <View aria-hidden className={cx('skeleton', className)} style={style}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.glass }, pulse]} />
    </View>
  );
}

export function SkeletonRows({ count = 4, className }: { count?: number; className?: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={cx('gap-5 py-2', className)}>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
