import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Opens the key of every read that Discover, search and the map make once. */
export const DISCOVER = 'discover';

/** Reads the cards again when their screen comes back into view, and all that is on it on a pull. */
export function useRefresh(): { refresh: () => void; isRefreshing: boolean } {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => void queryClient.invalidateQueries({ queryKey: [DISCOVER] }, { cancelRefetch: false }),
      [queryClient],
    ),
  );
  const { mutate, isPending } = useMutation({ mutationFn: () => queryClient.invalidateQueries() });
  return { refresh: mutate, isRefreshing: isPending };
}
