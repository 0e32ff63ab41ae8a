import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from '@/lib/design/haptics';
import { durations } from '@/lib/design/tokens';
import { cx } from './cx';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn here because the platform's switch is a smaller target than a thumb needs. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: durations.fast }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.selection();
        onChange(!value);
      }}
      className={cx('h-11 w-[50px] justify-center rounded-tile', disabled && 'opacity-40')}
    >
      <View className={cx('items-start rounded-pill p-[3px]', value ? 'bg-accent' : 'bg-white/20')}>
        <Animated.View style={thumb}>
          <View className="h-6 w-6 rounded-pill bg-ink" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
