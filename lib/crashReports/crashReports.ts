import { makeFetchTransport } from '@sentry/browser';
import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

/** Sends crashes and errors to the Sentry project at `dsn`. Without a `dsn`, nothing is collected. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    // The default transport queues unsent events on disk. This one tries once and drops them.
    transport: makeFetchTransport,
    // A native crash can only be sent by the next launch, so one report waits on disk.
    maxCacheItems: 1,
    // Breadcrumbs hold search text, coordinates and tile URLs. This limit also applies to the native SDKs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
}

/** Reports an error that the app caught. */
export function reportError(error: unknown): void {
  captureException(error);
}
