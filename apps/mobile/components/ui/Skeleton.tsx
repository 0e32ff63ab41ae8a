import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cycle } from '@/lib/design/motion';
import { colors, durations } from '@/lib/design/tokens';
import { cx } from './cx';
import { useAnimatedValue } from './useAnimatedValue';

/** A pulsing block. Give it the size and radius of what will take its place. */
export function Skeleton({
  className,
  style,
}: {
  className?: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const phase = useAnimatedValue(0);
  useEffect(() => cycle(phase, durations.slow * 4), [phase]);
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 1, 0] });

  return (
    <View aria-hidden className={cx('skeleton', className)} style={style}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.glass, opacity }]} />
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
