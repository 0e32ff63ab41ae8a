import { useWindowDimensions } from 'react-native';

/** Whether the person's text size leaves a phone's row no room for much besides its words. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
