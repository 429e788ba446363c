import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'ba.prijedor.recycling';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Recycling Rewards',
  slug: 'recycling-rewards',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    // The cache holds live codes, which must not travel to a backup or another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#15803D',
    },
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // Set by the web export alone, since it would also move a native build's assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: '#15803D' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used on this phone alone, to find the nearest bin.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: {
    serverUrl: process.env.SERVER_URL,
    hasMapsKey: Boolean(androidGoogleMapsApiKey),
    sentryDsn: process.env.SENTRY_DSN,
  },
};

export default config;
