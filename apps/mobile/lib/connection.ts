import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports the connection now and on every change. Returns the function that stops it. */
export function watchConnection(report: (online: boolean) => void): () => void {
  // The state starts as unknown, which must not block anything.
  const stop = NetInfo.addEventListener((state) => report(state.isConnected !== false));
  // iOS delivers no network changes in the background.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stop();
    foreground.remove();
  };
}
