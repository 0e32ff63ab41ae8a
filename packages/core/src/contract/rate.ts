export interface RateLimit {
  max: number;
  perMs: number;
}

export interface RateWindow {
  startedAt: number;
  count: number;
}

/** The window after one more use, or null when that use is over the limit. */
export function countUse(window: RateWindow | undefined, limit: RateLimit, now: number): RateWindow | null {
  // Measured both ways, because the clocks of two instances differ a little.
  if (!window || Math.abs(now - window.startedAt) >= limit.perMs) return { startedAt: now, count: 1 };
  return window.count < limit.max ? { startedAt: window.startedAt, count: window.count + 1 } : null;
}
