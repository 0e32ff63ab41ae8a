import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Runs when the screen is left by a button, a swipe or the browser's Back. A reload or a closed app is not that. */
export function useOnBackOut(handler: () => void): void {
  const navigation = useNavigation();
  const onLeave = useEffectEvent(handler);
  useEffect(() => navigation.addListener('beforeRemove', () => onLeave()), [navigation]);
}
