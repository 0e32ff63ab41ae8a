import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Puts what was bought in the place of the screen that led to it, so that Back skips a step that is done. */
export function OpenBooking({ path }: { path: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(path), [path]));
  return null;
}
