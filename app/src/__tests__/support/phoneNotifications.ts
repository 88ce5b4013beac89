// A stand-in for expo-notifications that keeps what a phone would: the queue and the screen.
const listeners = new Set();

export const phone = {
  permission: 'granted',
  /** What the member answers when asked. */
  answer: 'granted',
  scheduled: new Map(),
  shown: new Map(),
  rings: 0,
  lastResponse: null,
  tap(id) {
    phone.lastResponse = { notification: { request: phone.shown.get(id) } };
    listeners.forEach(listener => listener(phone.lastResponse));
  },
  reset() {
    Object.assign(phone, {
      permission: 'granted',
      answer: 'granted',
      rings: 0,
      lastResponse: null,
    });
    phone.scheduled.clear();
    phone.shown.clear();
  },
};

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  async getPermissionsAsync() {
    const status = phone.permission;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  },
  async requestPermissionsAsync() {
    phone.permission = phone.answer;
  },
  async getDevicePushTokenAsync() {
    throw new Error('No push vendor is set up.');
  },
  async scheduleNotificationAsync(request) {
    if (request.trigger.date <= Date.now()) throw new Error('A phone drops a time in the past.');
    if (request.trigger.date) return void phone.scheduled.set(request.identifier, request);
    phone.shown.set(request.identifier, request);
    phone.rings += 1;
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async id => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissNotificationAsync: async id => void phone.shown.delete(id),
  dismissAllNotificationsAsync: async () => phone.shown.clear(),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse() {
    phone.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
