import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Caller } from '@/lib/api/client';
import type { AppError } from '@/lib/api/errors';
import { useServices } from './useServices';
import type { WriteOptions } from './useWrite';

export type CallMutation<Name extends CallName> = UseMutationResult<
  CallOutput<Name>,
  AppError,
  CallInput<Name>
>;

export function useCaller(): Caller {
  return useServices().firebase.call;
}

export function useCall<Name extends CallName>(
  name: Name,
  options: WriteOptions<CallInput<Name>, CallOutput<Name>> = {},
): CallMutation<Name> {
  const call = useCaller();
  return useMutation({ ...options, mutationFn: (input) => call(name, input) });
}
