import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. The content security policy keeps other scripts away from its storage.
export const vault = {
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  erase: (key: string) => AsyncStorage.removeItem(key),
  /** Tells when another tab changes the entry, until the returned function is called. */
  watch(key: string, onChange: () => void): () => void {
    const listener = (event: StorageEvent) => {
      if (event.key === key) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
