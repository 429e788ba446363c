import { languageInfo, languages, localeInfo, matchLocale, locales, palette, textsIn } from '@recycling/contract';
import type { ExpoConfig } from 'expo/config';

import { texts } from '../locales/texts';
import { version } from '../package.json';
import { checkRelease, isBundlingRelease } from './releaseCheck';
import { withUploadKey } from './withUploadKey';

/** The stores want a higher one with each upload. 1.2.3 makes 10203. */
function buildNumber(): number {
  const given = process.env.BUILD_NUMBER;
  if (!given) return version.split('.').reduce((sum, part) => sum * 100 + parseInt(part), 0);
  if (!/^[1-9]\d{0,8}$/.test(given)) throw new Error('BUILD_NUMBER must be a whole number from 1 up.');
  return Number(given);
}

/** The name under the icon and the permission prompts, for each language that a phone may be set to. */
function systemTexts(): ExpoConfig['locales'] {
  const scripts = locales.map((locale) => localeInfo[locale].tag);
  const neighbours = languages.flatMap((language) => languageInfo[language].serves.filter((tag) => tag !== language));
  return Object.fromEntries(
    [...scripts, ...neighbours].map((tag) => {
      const { shortName, whyLocation, whyMotion } = textsIn(texts, matchLocale(tag)).system;
      const ios = {
        CFBundleDisplayName: shortName,
        NSLocationWhenInUseUsageDescription: whyLocation,
        NSMotionUsageDescription: whyMotion,
      };
      return [tag, { ios, android: { app_name: shortName } }];
    }),
  );
}

/** Expo reads this again in each native build, so its settings belong in client/.env and not in a shell. */
export function expoConfig(projectRoot: string): ExpoConfig {
  const appId = process.env.APP_ID || 'ba.prijedor.recycling';
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const { common, system } = textsIn(texts, languages[0]);
  if (isBundlingRelease()) checkRelease(projectRoot, process.env.SERVER_URL, androidGoogleMapsApiKey);

  return withUploadKey({
    name: common.appName,
    slug: 'recycling-rewards',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: systemTexts(),
    ios: { bundleIdentifier: appId, buildNumber: String(buildNumber()), config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      versionCode: buildNumber(),
      // The cache holds live codes, which must not travel to a backup or another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: palette.green,
      },
      blockedPermissions: [
        'android.permission.WRITE_SETTINGS',
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single' },
    // Set by the web export alone, since it would also move a native build's assets.
    experiments: { baseUrl: process.env.WEB_BASE_URL },
    plugins: [
      // Built with Xcode 27, an app that has no scenes crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: palette.green }],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      // From Android 12 a transfer to a new phone ignores `allowBackup`. This plugin's rules leave out the cache and tokens.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      ['expo-notifications', { icon: './assets/mark.png', color: palette.green }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: system.whyLocation,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links CoreMotion, so the App Store refuses an upload that has no text for it.
          motionUsagePermission: system.whyMotion,
        },
      ],
    ],
    extra: {
      serverUrl: process.env.SERVER_URL,
      hasMapsKey: Boolean(androidGoogleMapsApiKey),
      sentryDsn: process.env.SENTRY_DSN,
    },
  });
}
