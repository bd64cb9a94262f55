import * as Sentry from '@sentry/react-native';

import { getApplicationId, getAppVersion } from '@/lib/app-info';
import { redactSecrets } from '@/lib/redact-secrets';

import type { CrashReporter } from '../crash-reporter';

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // release has the form of an e-mail address, and sdkProcessingMetadata is not JSON and not sent.
  const { release, sdkProcessingMetadata, ...content } = event;
  return { ...event, ...redactSecrets(content) };
}

/** Starts Sentry, which also reports uncaught errors and native crashes. It stays off without dsn. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setUserId: () => undefined, reportError: () => undefined };

  Sentry.init({
    dsn,
    release: `${getApplicationId()}@${getAppVersion()}`,
    sendDefaultPii: false,
    // The native SDKs record signed URLs as breadcrumbs, and a native crash bypasses beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    reportError(error, componentStack) {
      Sentry.captureException(error, { contexts: { react: { componentStack } } });
    },
  };
}
