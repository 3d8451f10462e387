import { ApiError } from '@Api/ApiError';
import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import Constants from 'expo-constants';

import type { Services } from './Services';

const SAFE_EVENT_KEYS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

/** Sends unhandled and reported errors to Sentry. Without a `dsn`, Sentry is never started. */
export function withCrashReports(services: Services, dsn: string | undefined): Services {
  if (!dsn) return services;
  init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs send events that bypass `beforeSend`, and store them while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: () => null,
    beforeSend: scrubEvent,
  });
  return { ...services, reportError };
}

function reportError(error: unknown): void {
  captureException(error, { tags: error instanceof ApiError ? { apiErrorCode: error.code } : {} });
}

/** Keeps only listed properties. Messages are dropped too, since any of them may quote user text. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(({ type: errorType, stacktrace, mechanism }) => ({
    type: errorType,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // A line of a multi-line message can be parsed as a frame; only real frames have a column.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.colno !== undefined) },
  }));
  return {
    ...Object.fromEntries(SAFE_EVENT_KEYS.map((key) => [key, event[key]])),
    type: event.type,
    tags: { apiErrorCode: event.tags?.apiErrorCode },
    exception: { values },
  };
}
