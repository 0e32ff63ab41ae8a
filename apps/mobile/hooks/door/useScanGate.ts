import { useCallback, useEffect, useRef } from 'react';
import type { Door } from './useCheckIn';

/** A code counts as shown again once it has been out of the camera's sight for this long. */
const OUT_OF_SIGHT_MS = 3000;

/** A camera reports a code on every frame. This turns them into one check-in for each showing. */
export function useScanGate(door: Door): (code: string) => void {
  // The browser's scanner keeps the first callback that it is given.
  const latest = useRef(door);
  useEffect(() => {
    latest.current = door;
  });
  const last = useRef({ code: '', seenAt: 0 });

  return useCallback((code) => {
    const { checkIn, pendingCode, answer } = latest.current;
    const busy = pendingCode !== null || answer !== null;
    const seenAt = performance.now();
    const stillShown = code === last.current.code && (busy || seenAt - last.current.seenAt < OUT_OF_SIGHT_MS);
    if (busy && !stillShown) return;

    last.current = { code, seenAt };
    if (stillShown) return;
    // One frame can hold two codes, which are both reported before the next render.
    latest.current = { ...latest.current, pendingCode: code };
    checkIn(code);
  }, []);
}
