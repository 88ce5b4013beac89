import * as SecureStore from 'expo-secure-store';

// Kept out of backups, so that a session never moves to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Only a browser has other tabs to hear from. */
const watch: (key: string, onChange: () => void) => () => void = () => () => undefined;

export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, options),
  erase: (key: string) => SecureStore.deleteItemAsync(key, options),
  watch,
};
