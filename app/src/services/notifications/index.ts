import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORED } from '@/constants/storage';

import { notifier } from './notifier';
import { reconcile, type RemindersToRing, type RingTimes } from './reconcile';

export type { NoticePermission } from './notice';
export { notifier } from './notifier';
export { readRemindersToRing } from './reconcile';

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, so that nothing is scheduled behind the back of a sign-out. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const done = queue.then(work, work);
  queue = done;
  return done;
}

/** `read` runs when its turn comes, and gives nothing once its member has left. */
export const updateNotifications = (read: () => Promise<RemindersToRing | undefined>) =>
  inTurn(async () => {
    const reminders = await read();
    if (!reminders) return;
    const stored = (await AsyncStorage.getItem(STORED.ringTimes)) ?? '{}';
    const after = JSON.stringify(
      await reconcile(notifier, reminders, JSON.parse(stored) as RingTimes)
    );
    if (after !== stored) await AsyncStorage.setItem(STORED.ringTimes, after);
  });

export const clearNotifications = () =>
  inTurn(async () => {
    await notifier.cancelAll();
    await AsyncStorage.removeItem(STORED.ringTimes);
  });
