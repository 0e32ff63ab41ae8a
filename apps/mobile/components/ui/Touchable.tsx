import { forwardRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { stiffness: 600, damping: 30, mass: 0.6 };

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
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      style={[style, pressed]}
      onPressIn={(event) => {
        scale.set(withSpring(0.97, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING));
        onPressOut?.(event);
      }}
      {...rest}
    />
  );
}
