import type { SQLiteDatabase } from 'expo-sqlite';

import { OpenInOtherTab } from './otherTab';

/** After a reload, the page before may take a moment to let go. */
const HANDOVER_MS = 1500;

let held: Promise<void> | undefined;

/** Opens the file once this tab holds the lock on it, which it keeps until it closes. */
export async function openProtected(
  fileName: string,
  open: () => Promise<SQLiteDatabase>
): Promise<SQLiteDatabase> {
  held ??= new Promise(granted => {
    void navigator.locks.request(fileName, () => {
      granted();
      return new Promise<never>(() => undefined);
    });
  });
  const isOurs = await Promise.race([
    held.then(() => true),
    new Promise<boolean>(resolve => setTimeout(() => resolve(false), HANDOVER_MS)),
  ]);
  if (!isOurs) throw new OpenInOtherTab(held);
  return open();
}
