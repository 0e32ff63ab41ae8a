import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { clockOffset, learnServerTime, serverNow } from '@/lib/clock';
import { useCaller } from './useCall';

const SYNC_EVERY_MS = 60_000;

/** Asks the server for the time at start-up, on return to the app, and each minute while it is open. */
export function useClockSync(): void {
  const call = useCaller();
  useQuery({
    queryKey: ['serverTime'],
    queryFn: async () => {
      const askedAt = Date.now();
      const { now } = await call('serverTime', {});
      learnServerTime(now, askedAt, Date.now());
      return null;
    },
    staleTime: 0,
    refetchInterval: SYNC_EVERY_MS,
    notifyOnChangeProps: [],
  });
}

/** The server's time, renewed every `stepMs`. It jumps when the server corrects it, so derive from it. */
export function useNow(stepMs = 30_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, stepMs);
    const unsubscribe = clockOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [stepMs]);
  return now;
}
