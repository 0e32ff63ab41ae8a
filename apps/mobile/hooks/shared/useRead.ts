import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { whenOnline } from '@/lib/api/when-online';

export interface ReadOptions {
  staleTime?: number;
  refetchInterval?: number;
  /** Keeps the last answer on screen while a new key loads, as search-as-you-type wants. */
  keepPrevious?: boolean;
}

/** A read that is not followed live. A null `read` turns the hook off. */
export function useRead<Data>(
  key: QueryKey,
  read: (() => Promise<Data>) | null,
  { keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    ...options,
    queryKey: key,
    queryFn: read ? () => whenOnline(read) : skipToken,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
