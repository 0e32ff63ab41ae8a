import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallback` where a reload or a link left nothing to go back to. */
export function useBack(fallback: Href): () => void {
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(fallback)), [fallback]);
}
