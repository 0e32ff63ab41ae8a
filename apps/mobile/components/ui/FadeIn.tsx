import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { glide } from '@/lib/design/motion';
import { useAnimatedValue } from './useAnimatedValue';

interface FadeInProps {
  from: 'left' | 'top';
  duration: number;
  style: ViewStyle;
  children: ReactNode;
}

export function FadeIn({ from, duration, style, children }: FadeInProps): ReactElement {
  const shown = useAnimatedValue(0);
  useEffect(() => glide(shown, 1, duration), [shown, duration]);
  const offset = shown.interpolate({ inputRange: [0, 1], outputRange: [-25, 0] });
  const transform = [from === 'left' ? { translateX: offset } : { translateY: offset }];
  return <Animated.View style={[style, { opacity: shown, transform }]}>{children}</Animated.View>;
}
