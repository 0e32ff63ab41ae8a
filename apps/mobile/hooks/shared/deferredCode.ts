import { useQuery } from '@tanstack/react-query';
import { AppError } from '@/lib/api/errors';
import { queryClient } from '@/lib/query-client';

export interface Deferred<Code> {
  data: Code | undefined;
  error: AppError | null;
  refetch: () => unknown;
}

/**
 * A hook for code that a browser fetches apart from the page. `React.lazy` would crash the screen for good
 * after one lost connection, where this tries again when it is back.
 */
export function deferredCode<Code>(name: string, load: () => Promise<Code>): () => Deferred<Code> {
  // Kept out of the cache, which is emptied when the account changes.
  let code: Code | undefined;

  async function queryFn(): Promise<true> {
    code = await load().catch((cause: unknown) => Promise.reject(new AppError('unreachable', {}, cause)));
    return true;
  }

  return function useCode() {
    // The client is named, since a service such as the payment sheet renders outside the app's provider.
    const { error, refetch } = useQuery(
      {
        queryKey: ['code', name],
        queryFn,
        gcTime: Infinity,
        enabled: () => !code,
        notifyOnChangeProps: ['status'],
      },
      queryClient,
    );
    return { data: code, error, refetch };
  };
}
