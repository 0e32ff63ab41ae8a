import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { unreachable, type AppError } from '@/lib/api/errors';
import { whenOnline } from '@/lib/api/when-online';

/** Firestore waits for ever on a dead connection. */
const WRITE_TIMEOUT_MS = 12_000;

export type WriteOptions<Input, Result> = Pick<
  UseMutationOptions<Result, AppError, Input>,
  'onSuccess' | 'onError' | 'onSettled'
>;

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unreachable()), WRITE_TIMEOUT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A direct write to a document that the person owns. */
export function useWrite<Input = void, Result = void>(
  write: (input: Input) => Promise<Result>,
  options: WriteOptions<Input, Result> = {},
): UseMutationResult<Result, AppError, Input> {
  return useMutation({ ...options, mutationFn: (input) => whenOnline(() => inTime(write(input))) });
}
