export interface CrashReports {
  capture(error: unknown): void;
}

/** Sentry is a quarter of a megabyte, so it loads beside the first screen, not before it. */
export function startCrashReports(dsn: string): CrashReports {
  const loading = import('./sentry').then(({ startSentry }) => startSentry(dsn));
  return { capture: (error) => void loading.then((sentry) => sentry.capture(error)) };
}
