import { forwardRef, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { spring } from '@/lib/design/motion';
import { useAnimatedValue } from './useAnimatedValue';

// Animated outside and styled inside, so that NativeWind only ever merges plain styles.
const AnimatedPressable = Animated.createAnimatedComponent(
  forwardRef<View, PressableProps>(function StyledPressable(props, ref): ReactElement {
    return <Pressable ref={ref} {...props} />;
  }),
);

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** What a screen reader says. */
  label: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Touchable({ label, style, onPressIn, onPressOut, ...rest }: TouchableProps): ReactElement {
  const scale = useAnimatedValue(1);

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      style={[style, { transform: [{ scale }] }]}
      onPressIn={(event) => {
        spring(scale, 0.97);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        spring(scale, 1);
        onPressOut?.(event);
      }}
      {...rest}
    />
  );
}
