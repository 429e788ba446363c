import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
  reactNativeInfoIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { withoutPersonalData } from '@/rules/crashPrivacy';

export function startCrashReports(): void {
  const { extra, slug, version } = Constants.expoConfig ?? {};
  init({
    dsn: extra?.sentryDsn,
    release: `${slug}@${version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDKs keep unsent events on disk, and their own events do not pass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: [
      reactNativeErrorHandlersIntegration(),
      dedupeIntegration(),
      reactNativeInfoIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: withoutPersonalData,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
