import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that the background task can sync.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values in the keychain or keystore. Keys may hold letters, digits, `.`, `-` and `_`. */
export const secrets = {
  get: (key: string): string | null => SecureStore.getItem(key, OPTIONS),
  set: (key: string, value: string): void => SecureStore.setItem(key, value, OPTIONS),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
};
