import type { Position } from '@recycling/contract';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { openLink } from './links';

/** Android's map crashes without a Google Maps key. */
export const canDrawMap = (): boolean => Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapsKey === true;

/** False when the device has no maps app. The app is told where the bin is, and nothing about the user. */
export async function openMapsApp({ lat, lon }: Position): Promise<boolean> {
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  const isApple = /^ios|iPhone|iPad|Macintosh/.test(system);
  if (!isApple && !/android/i.test(system)) return false;
  return openLink(isApple ? `maps://?daddr=${lat},${lon}` : `geo:${lat},${lon}?q=${lat},${lon}`);
}
