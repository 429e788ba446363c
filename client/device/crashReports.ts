import type * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { withoutPersonalData } from '@/rules/crashPrivacy';

let sentry: typeof Sentry | undefined;

/** Does nothing in a build that has no DSN. */
export function startCrashReports(): void {
  const { extra, slug, version } = Constants.expoConfig ?? {};
  if (!extra?.sentryDsn) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would miss a crash at launch.
  sentry = require('@sentry/react-native') as typeof Sentry;
  sentry.init({
    dsn: extra.sentryDsn,
    release: `${slug}@${version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDKs keep unsent events on disk, and their own events do not pass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.dedupeIntegration(),
      sentry.reactNativeInfoIntegration(),
      sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: withoutPersonalData,
  });
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
