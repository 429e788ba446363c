import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialQueue } from './serialQueue';

const enqueue = createSerialQueue();
const tag = 'scan';

/** Makes the screen bright and keeps it awake, until the returned function is called. */
export function holdFullBrightness(): () => void {
  let before: number | undefined;
  enqueue(async () => {
    // Android's setting may be unset under automatic brightness, and reading it then throws.
    if (Platform.OS === 'ios') before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  enqueue(() => activateKeepAwakeAsync(tag));

  return () => {
    enqueue(async () => {
      // Setting a level on Android would pin it, and switch automatic brightness off for this app.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (before !== undefined) await Brightness.setBrightnessAsync(before);
    });
    enqueue(() => deactivateKeepAwake(tag));
  };
}
