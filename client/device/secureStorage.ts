import * as SecureStore from 'expo-secure-store';

import { type KeyValueStorage, withMemoryFallback } from './memoryFallback';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets, in the Keychain or the Android Keystore. */
export const secureStorage: KeyValueStorage = withMemoryFallback({
  read: (key) => SecureStore.getItem(key, options),
  write: (key, value) => SecureStore.setItem(key, value, options),
});
