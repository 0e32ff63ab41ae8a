import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import type { ZodType } from 'zod';

/** State that lives in the screen's address, so it survives a reload. The schema must fall back, never fail. */
export function useAddressState<State extends Record<string, string | number | null>>(
  schema: ZodType<State>,
): [State, (change: Partial<State>) => void] {
  // This screen's own navigation, since a delayed change may come after another screen has opened.
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const change = useCallback(
    (next: Partial<State>) => {
      const params = Object.entries(next).map(([name, value]) => [name, String(value ?? '') || undefined]);
      navigation.setParams(Object.fromEntries(params));
    },
    [navigation],
  );
  return [schema.parse(useLocalSearchParams()), change];
}
