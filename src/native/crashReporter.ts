import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { name, version } from '../../package.json';
import type { CrashReporter } from '../services/crashReporter';

const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/** With a `dsn`, unhandled errors and rejections are reported too. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError() {} };
  }
  Sentry.init({
    dsn,
    release: `${name}@${version}`,
    dist: Platform.OS,
    // The native SDK queues events offline and can bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The defaults record console output and requests as breadcrumbs.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.browserLinkedErrorsIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: redactEvent,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}

/** An allowlist: a field that a later SDK version adds is not sent. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

function redactException({
  type,
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  // `Error.stack` starts with the message, and Sentry parses a line of it that
  // resembles a path as a frame. Only frames in the bundle are certainly code.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) =>
    BUNDLE_FILE_NAMES.includes(filename),
  );
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames },
  };
}
