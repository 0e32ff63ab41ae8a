import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { confirmDiscard } from './confirm';
import { guardWindow } from './guardWindow';

/**
 * Asks before a screen with unsaved work is left. Call the returned function to leave without the question,
 * straight after a save.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });

  useEffect(() => (dirty ? guardWindow(confirmDiscard) : undefined), [dirty]);

  return (): void => {
    released.current = true;
  };
}
