import type { Membership } from '@clinic-crm/core/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { CAN_CHOOSE_SERVER, DEFAULT_SERVER_URL } from '@/config';
import { STORED } from '@/constants/storage';

import { vault } from './vault';

/** A token with the server's last word on it, which lets the app open without a connection. */
export interface Credential {
  token: string;
  membership: Membership | null;
  /** What `PATCH /me` was last told in this session. */
  pushToken?: string | null;
}

export interface StoredSession {
  deviceId: string;
  serverUrl: string;
  credential: Credential | null;
}

export async function loadSession(): Promise<StoredSession> {
  const [deviceId, chosenUrl, credential] = await Promise.all([
    AsyncStorage.getItem(STORED.deviceId),
    CAN_CHOOSE_SERVER ? AsyncStorage.getItem(STORED.serverUrl) : null,
    readCredential(),
  ]);
  const serverUrl = chosenUrl ?? DEFAULT_SERVER_URL;
  if (deviceId !== null) return { deviceId, serverUrl, credential };

  // A first run. The iOS keychain outlives an uninstall, and its token is not this install's.
  const newId = randomUUID();
  await saveCredential(null);
  await AsyncStorage.setItem(STORED.deviceId, newId);
  return { deviceId: newId, serverUrl, credential: null };
}

export const saveServerUrl = (url: string) => AsyncStorage.setItem(STORED.serverUrl, url);

const saveCredential = (credential: Credential | null) =>
  credential
    ? vault.write(STORED.credential, JSON.stringify(credential))
    : vault.erase(STORED.credential);

/** Another tab may have signed someone else in since, whose session is not this tab's to end. */
export async function replaceCredential(own: Credential | null, next: Credential | null) {
  const stored = await readCredential();
  if (!own || !stored || stored.token === own.token) await saveCredential(next);
}

export const watchCredential = (onChange: (credential: Credential | null) => void) =>
  vault.watch(STORED.credential, () => void readCredential().then(onChange));

async function readCredential(): Promise<Credential | null> {
  try {
    return JSON.parse((await vault.read(STORED.credential)) ?? 'null') as Credential | null;
  } catch {
    // Android can lose the key that the entry was sealed with; signing in writes a new one.
    return null;
  }
}
