import * as SecureStore from 'expo-secure-store';

// The background task runs while the phone is locked, and a backup must not carry a session to another phone.
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options);

export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null ? SecureStore.deleteItemAsync(name, options) : SecureStore.setItemAsync(name, value, options);
