import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORED } from '@/constants/storage';
import { queryClient } from '@/services/api';
import { clearSharedFiles } from '@/services/files';
import { clearNotifications } from '@/services/notifications';
import { wipeDeviceCopy } from '@/services/sync/deviceSync';

interface Wipe {
  /** Whose unsent work goes too. */
  formerMember?: { serverUrl: string; memberId: string };
}

/** Noted before the session ends, so that closing the app cannot leave patients on the device. */
export const oweWipe = (wipe: Wipe) => AsyncStorage.setItem(STORED.owedWipe, JSON.stringify(wipe));

export async function wipeIfOwed(): Promise<void> {
  const owed = await AsyncStorage.getItem(STORED.owedWipe);
  if (owed === null) return;
  const { formerMember } = JSON.parse(owed) as Wipe;
  queryClient.clear();
  await Promise.all([wipeDeviceCopy(formerMember), clearNotifications()]);
  clearSharedFiles();
  await AsyncStorage.removeItem(STORED.owedWipe);
}
