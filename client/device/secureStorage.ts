import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets, in the Keychain or the Android Keystore. */
export const secureStorage = {
  read: (key: string): string | null => SecureStore.getItem(key, options),
  write: (key: string, value: string): void => SecureStore.setItem(key, value, options),
};
