import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState, type ShownError } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** What a listener's result and react-query's have in common. */
interface Query<Data> {
  data: Data | undefined;
  error: ShownError | null;
  reconnecting?: boolean;
  retry?: () => unknown;
  refetch?: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
  skeleton?: ReactNode;
  /** Shown for a missing document or an empty list. */
  empty?: ReactNode;
  /** Leaves out the "Reconnecting" banner, where the screen has its own. */
  quiet?: boolean;
}

const NOT_FOUND = (
  <EmptyState icon="search-outline" title="Nothing here" message="It may have been removed." />
);

/** Turns a query into its loading, error, empty or content state. */
export function QueryView<Data>({
  query,
  children,
  skeleton = <SkeletonRows />,
  empty,
  quiet,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={query.retry ?? query.refetch} /> : skeleton;
  if (data === null) return empty === undefined ? NOT_FOUND : empty;

  const showsEmpty = empty !== undefined && Array.isArray(data) && data.length === 0;
  return (
    <>
      {query.reconnecting && !quiet && (
        <Banner icon="sync-outline" title="Reconnecting" message="This may be out of date." />
      )}
      {showsEmpty ? empty : children(data)}
    </>
  );
}
