import { useEffect, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { haptics } from '@/lib/design/haptics';
import { glide } from '@/lib/design/motion';
import { durations } from '@/lib/design/tokens';
import { cx } from './cx';
import { Touchable } from './Touchable';
import { useAnimatedValue } from './useAnimatedValue';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn here because the platform's switch is a smaller target than a thumb needs. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const offset = value ? 20 : 0;
  const thumb = useAnimatedValue(offset);
  useEffect(() => glide(thumb, offset, durations.fast), [thumb, offset]);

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
        <Animated.View style={{ transform: [{ translateX: thumb }] }}>
          <View className="h-6 w-6 rounded-pill bg-ink" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
