import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Leaves Checkout for what was bought. The steps that led there are done, so Back then leads to Bookings. */
export function OpenBooking({ path }: { path: string }): null {
  useFocusEffect(
    useCallback(() => {
      router.dismissTo('/bookings');
      router.push(path);
    }, [path]),
  );
  return null;
}
