import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** A phone runs these off the JavaScript thread. A browser has no such driver, and warns when asked for it. */
export const DRIVER = { useNativeDriver: Platform.OS !== 'web', isInteraction: false };

const SPRING = { stiffness: 600, damping: 30, mass: 0.6 };

let reduced = false;
const setReduced = (value: boolean): void => void (reduced = value);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function glide(value: Animated.Value, toValue: number, duration: number): void {
  if (reduced) value.setValue(toValue);
  else Animated.timing(value, { toValue, duration, ...DRIVER }).start();
}

export function spring(value: Animated.Value, toValue: number): void {
  if (reduced) value.setValue(toValue);
  else Animated.spring(value, { toValue, ...SPRING, ...DRIVER }).start();
}

/** Runs from 0 to 1 again and again. Returns the function that stops it. */
export function cycle(value: Animated.Value, duration: number): () => void {
  const loop = Animated.loop(
    Animated.timing(value, { toValue: 1, duration, easing: Easing.linear, ...DRIVER }),
  );
  if (!reduced) loop.start();
  return () => loop.stop();
}
