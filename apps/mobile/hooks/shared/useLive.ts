import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { onSnapshot, type DocumentReference, type Query } from 'firebase/firestore';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { ZodType } from 'zod';
import { offline, type AppError } from '@/lib/api/errors';
import { liveKey, restartListener, subscribe, type LiveSource, type LiveState } from '@/lib/live/listener';
import { saveCopy } from '@/lib/live/offline-copy';
import { useAccount } from '@/store/account';
import { useOnline } from './useOnline';

export interface Live<Data> {
  data: Data | undefined;
  isLoading: boolean;
  /** Set only when there is nothing to show. */
  error: AppError | null;
  /** There is data to show, but the link that keeps it current is down. */
  reconnecting: boolean;
  /** The server confirms the data at this moment. */
  isLive: boolean;
  /** When the server last confirmed the data; null while it is live. */
  savedAt: number | null;
  retry: () => void;
}

interface LiveOptions<Row> {
  /** The schema of one row. With it, the device keeps a copy for this account that opens offline. */
  copy?: ZodType<Row>;
}

const WITH_METADATA = { includeMetadataChanges: true };

function docKey(path: string): QueryKey {
  return ['doc', path];
}

function useLive<Data>(source: LiveSource<Data> | null): Live<Data> {
  const userId = useAccount((account) => account.userId);
  const online = useOnline();
  const queryKey = liveKey(source?.key ?? [], userId);
  const { data: state } = useQuery<LiveState<Data>>({ queryKey, queryFn: skipToken });

  // The key names the source, so a source rebuilt on each render does not subscribe again.
  const start = useEffectEvent(() => (source ? subscribe(source, userId) : undefined));
  const sourceId = hashKey(queryKey);
  useEffect(() => start(), [sourceId]);

  const hasData = state?.data !== undefined;
  const problem = state?.problem ?? null;
  const isLive = online && state?.isLive === true;
  return {
    data: state?.data,
    isLoading: source !== null && !hasData && !problem,
    error: hasData || !problem ? null : online ? problem : offline(),
    reconnecting: hasData && (!online || problem !== null),
    isLive,
    savedAt: isLive ? null : (state?.savedAt ?? null),
    retry: () => restartListener(source?.key ?? [], userId),
  };
}

/** Follows one document. `data` is null where it does not exist. A null `ref` turns the hook off. */
export function useLiveDoc<Row>(
  ref: DocumentReference<Row> | null,
  { copy }: LiveOptions<Row> = {},
): Live<Row | null> {
  return useLive<Row | null>(
    ref && {
      key: docKey(ref.path),
      copySchema: copy && (() => copy.nullable()),
      listen: (next, fail) =>
        onSnapshot(
          ref,
          WITH_METADATA,
          (found) =>
            next({
              data: found.data() ?? null,
              fromCache: found.metadata.fromCache,
              isEmpty: !found.exists(),
            }),
          fail,
        ),
    },
  );
}

/** Follows a query, which `key` must name in full. A null `rows` turns the hook off. */
export function useLiveQuery<Row>(
  key: QueryKey,
  rows: Query<Row> | null,
  { copy }: LiveOptions<Row> = {},
): Live<Row[]> {
  return useLive<Row[]>(
    rows && {
      key,
      copySchema: copy && (() => copy.array()),
      listen: (next, fail) =>
        onSnapshot(
          rows,
          WITH_METADATA,
          ({ docs, metadata, empty }) =>
            next({ data: docs.map((row) => row.data()), fromCache: metadata.fromCache, isEmpty: empty }),
          fail,
        ),
    },
  );
}

/** Saves the copy that `useLiveDoc` reads, so that a screen opens offline even if it was never opened before. */
export function useSaveDocCopy(): <Row>(ref: DocumentReference<Row>, row: Row) => void {
  const userId = useAccount((account) => account.userId);
  return useCallback(
    (ref, row) => {
      if (userId) void saveCopy(userId, docKey(ref.path), row);
    },
    [userId],
  );
}
