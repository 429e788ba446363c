import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** With no setting, a phone tries the computer that runs Expo. */
function configuredUrl(): string {
  const setting: unknown = Constants.expoConfig?.extra?.serverUrl;
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return typeof setting === 'string' && setting ? setting.replace(/\/$/, '') : `http://${developmentHost}:3001`;
}

/** The web build talks to the server that serves it. */
export const serverUrl: string = Platform.OS === 'web' && !__DEV__ ? location.origin : configuredUrl();
