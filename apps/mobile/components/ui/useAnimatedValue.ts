import { useState } from 'react';
import { Animated } from 'react-native';

/** React Native has this hook, but React Native Web does not. */
export function useAnimatedValue(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}
