import { captureException, init } from '@sentry/react-native';
import { scrubBreadcrumb, scrubEvent } from './scrub';

export function startSentry(dsn: string): { capture: (error: unknown) => void } {
  init({ dsn, sendDefaultPii: false, beforeBreadcrumb: scrubBreadcrumb, beforeSend: scrubEvent });
  return { capture: captureException };
}
