import * as Sentry from '@sentry/react-native';

const SYNC_FAILURE = 'SyncFailure';

/** Starts Sentry, which then reports unhandled errors by itself. Gives the way to report a failed sync. */
export function startSentry(dsn: string): (what: string) => void {
  Sentry.init({
    dsn,
    // The native SDKs send their reports themselves, past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    // Breadcrumbs carry console text and the queries of URLs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // An error's message can quote what a student typed, so only its type and stack go.
    beforeSend: ({ request, user, extra, message, exception, ...event }) => ({
      ...event,
      exception: {
        values: exception?.values?.map((each) => (each.type === SYNC_FAILURE ? each : { ...each, value: '' })),
      },
    }),
  });
  return (what) => void Sentry.captureException(Object.assign(new Error(what), { name: SYNC_FAILURE }));
}
