import { useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

/** Runs when the screen is left by a button, a swipe or the browser's Back. A reload or a closed app is not that. */
export function useOnBackOut(handler: () => void): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  // The browser's Back sends no `beforeRemove`, so this looks at what is left of the stack.
  const onUnmount = useEffectEvent(() => {
    if (!navigation.getState()?.routes.some((route) => route.key === key)) handler();
  });
  useEffect(() => () => onUnmount(), []);
}
