import { Platform } from 'react-native';

/** Props that announce a button as the chosen one. A browser calls that pressed, and a phone selected. */
export function chosen(isChosen: boolean | undefined): Record<string, boolean | undefined> {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isChosen };
}
