import type { Position } from '@recycling/contract';
import * as Location from 'expo-location';

const freshMs = 120_000;

/** Never prompts: null unless location is already allowed and switched on. */
export async function readPositionIfAllowed(): Promise<Position | null> {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: freshMs })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return null;
  }
}

/** Prompts if the phone still lets the app ask. Unless `isUserInitiated`, only if the user has never been asked. */
export async function askForLocation(isUserInitiated: boolean): Promise<void> {
  try {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (isUserInitiated || status === 'undetermined') await Location.requestForegroundPermissionsAsync();
  } catch {
    // A browser without geolocation is treated as a denied permission.
  }
}
