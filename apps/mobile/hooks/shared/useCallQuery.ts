import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCaller } from './useCall';
import { useRead, type ReadOptions } from './useRead';

/** A call that only reads. A null `input` turns the hook off. */
export function useCallQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  options?: ReadOptions,
): UseQueryResult<CallOutput<Name>> {
  const call = useCaller();
  return useRead([name, input], input === null ? null : () => call(name, input), options);
}

export function useInvalidateCall(): (name: CallName) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback((name) => queryClient.invalidateQueries({ queryKey: [name] }), [queryClient]);
}
