import { createURL } from 'expo-linking';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Turns a route into a link to share: on the app's domain where one is set up, else on its own address. */
export function useAppLink(): (path: string) => string {
  const { linkOrigin } = useServices();
  return useCallback((path) => (linkOrigin ? linkOrigin + path : createURL(path)), [linkOrigin]);
}
