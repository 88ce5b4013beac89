import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const KEY_NAME = 'copy-key';
// The key never leaves this phone, so the file cannot be read anywhere else.
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Opens the file under SQLCipher, with a key from the keychain. */
export async function openProtected(
  fileName: string,
  open: () => Promise<SQLiteDatabase>
): Promise<SQLiteDatabase> {
  const key = (await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS)) ?? (await newKey(fileName));
  const connection = await open();
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  return connection;
}

async function newKey(fileName: string): Promise<string> {
  // A file without its key is unreadable. Usually there is none, and deleting it fails.
  await deleteDatabaseAsync(fileName).catch(() => undefined);
  const key = Array.from(getRandomBytes(32), byte => byte.toString(16).padStart(2, '0')).join('');
  await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS);
  return key;
}
