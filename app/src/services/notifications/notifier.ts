import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { translate } from '@/i18n';

import { noticeText, type Notifier } from './notice';

const channelId = 'reminders';
/** Android drops a time that has passed, and iOS rounds a near one down to the past. */
const SOONEST_MS = 2000;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function pushToken(): Promise<string | null> {
  try {
    const token = await Notifications.getDevicePushTokenAsync();
    return typeof token.data === 'string' ? token.data : null;
  } catch {
    // Android has no token without a push vendor.
    return null;
  }
}

/** The phone's own notifications, which it shows on time even with the app closed. */
export const notifier: Notifier = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: translate('reminders.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Not by `status`, which Android gives as denied before anyone has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    return (await notifier.permission()) === 'granted' ? pushToken() : null;
  },

  async schedule(reminder) {
    const date = Date.parse(reminder.dueAt);
    await notifier.cancel(reminder.id);
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: { ...noticeText(reminder), sound: true, data: { leadId: reminder.leadId } },
      trigger:
        date > Date.now() + SOONEST_MS
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
          : { channelId },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async scheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(request => request.identifier);
  },

  async permission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return status === Notifications.PermissionStatus.UNDETERMINED && canAskAgain
      ? 'undecided'
      : 'denied';
  },

  openSettings,

  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const leadId = response?.notification.request.content.data?.leadId;
      if (typeof leadId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(leadId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
