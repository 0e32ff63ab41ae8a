import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { toAppError, unreachable, type AppError } from '../api/errors';
import { serverNow } from '../clock';
import { queryClient } from '../query-client';
import { readCopy, removeCopy, saveCopy } from './offline-copy';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** Firestore also reports "from cache" for a moment while it settles a change, which is no outage. */
const BLIP_MS = 1000;
/** How long a new listener waits for the server, when all it has is what other listeners left in memory. */
const FIRST_ANSWER_MS = 8000;

export interface LiveState<Data> {
  data?: Data;
  isLive: boolean;
  /** When the server last confirmed `data`. */
  savedAt: number | null;
  problem: AppError | null;
}

export interface LiveSource<Data> {
  key: QueryKey;
  listen: (
    onSnapshot: (snapshot: { data: Data; fromCache: boolean; isEmpty: boolean }) => void,
    onError: (error: Error) => void,
  ) => () => void;
  /** Given where the device keeps a copy. */
  copySchema?: () => ZodType<Data>;
}

interface Listener {
  restart: () => void;
  stop: () => void;
}

const running = new Map<string, Listener & { subscribers: number }>();

export function liveKey(key: QueryKey, userId: string | null): QueryKey {
  return ['live', userId, ...key];
}

function startListener<Data>({ key, listen, copySchema }: LiveSource<Data>, userId: string | null): Listener {
  const cacheKey = liveKey(key, userId);
  const copyOwner = copySchema ? userId : null;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = listen(onSnapshot, onError);

  function current(): LiveState<Data> {
    return queryClient.getQueryData(cacheKey) ?? { isLive: false, savedAt: null, problem: null };
  }

  function update(change: Partial<LiveState<Data>>): void {
    if (!stopped) queryClient.setQueryData(cacheKey, { ...current(), ...change });
  }

  /** What was live until this moment is as old as this moment, not as old as its last change. */
  function leaveLive(problem: AppError | null): void {
    const { isLive, data, savedAt } = current();
    if (isLive && copyOwner) void saveCopy(copyOwner, key, data);
    update({ isLive: false, savedAt: isLive ? serverNow() : savedAt, problem });
  }

  function onSnapshot(snapshot: { data: Data; fromCache: boolean; isEmpty: boolean }): void {
    clearTimeout(timer);
    if (snapshot.fromCache) {
      // A cached result may lack rows, so it is never shown. An empty one only comes once Firestore has
      // given up on the connection.
      const patience = current().isLive ? BLIP_MS : snapshot.isEmpty ? 0 : FIRST_ANSWER_MS;
      timer = setTimeout(() => leaveLive(unreachable()), patience);
      return;
    }
    failures = 0;
    update({ data: snapshot.data, isLive: true, savedAt: serverNow(), problem: null });
    if (copyOwner) void saveCopy(copyOwner, key, snapshot.data);
  }

  function onError(error: Error): void {
    const problem = toAppError(error);
    if (problem.reason === 'forbidden') {
      update({ data: undefined, isLive: false, savedAt: null, problem });
      if (copyOwner) void removeCopy(copyOwner, key);
    } else {
      leaveLive(problem);
    }
    clearTimeout(timer);
    timer = setTimeout(restart, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
  }

  function restart(): void {
    clearTimeout(timer);
    unsubscribe();
    unsubscribe = listen(onSnapshot, onError);
  }

  function stop(): void {
    if (stopped) return;
    clearTimeout(timer);
    unsubscribe();
    leaveLive(null);
    stopped = true;
  }

  if (copyOwner && copySchema) {
    void readCopy(copyOwner, key, copySchema()).then((copy) => {
      const { isLive, savedAt, problem } = current();
      if (copy && !isLive && copy.savedAt > (savedAt ?? 0) && problem?.reason !== 'forbidden') update(copy);
    });
  }
  return { restart, stop };
}

/** Keeps the source's `LiveState` current in the query cache, with one listener for all its subscribers. */
export function subscribe<Data>(source: LiveSource<Data>, userId: string | null): () => void {
  const id = hashKey(liveKey(source.key, userId));
  const listener = running.get(id) ?? { ...startListener(source, userId), subscribers: 0 };
  running.set(id, listener);
  listener.subscribers += 1;
  return () => {
    listener.subscribers -= 1;
    if (listener.subscribers > 0) return;
    listener.stop();
    running.delete(id);
  };
}

export function restartListener(key: QueryKey, userId: string | null): void {
  running.get(hashKey(liveKey(key, userId)))?.restart();
}

/** For a change of account: nothing that the last one listened to may reach the cache or the device again. */
export function stopAllListeners(): void {
  running.forEach((listener) => listener.stop());
}
