import { useRef, useState } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;

interface SinglePress {
  press: (event: GestureResponderEvent) => void;
  /** True while a promise that the handler returned is unsettled. */
  running: boolean;
}

/** Runs a handler once for a double tap. */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const [running, setRunning] = useState(false);
  const lastPressAt = useRef(-Infinity);

  function isSecondTap(event: GestureResponderEvent): boolean {
    if (Platform.OS !== 'web') return performance.now() - lastPressAt.current < DOUBLE_TAP_MS;
    // A browser counts clicks itself, at the speed that the person has set.
    return 'detail' in event.nativeEvent && event.nativeEvent.detail === 2;
  }

  function press(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    lastPressAt.current = performance.now();
    const result = onPress();
    if (result instanceof Promise) {
      setRunning(true);
      void result.finally(() => setRunning(false));
    }
  }

  return { press, running };
}
