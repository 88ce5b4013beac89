import { translate } from '@/i18n';
import { showToast } from '@/utils/toast';

import { noticeText, type NoticeReminder, type Notifier } from './notice';

/** A longer timeout fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' } as const;

const isSupported = typeof Notification !== 'undefined';
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
let openLead: ((leadId: string) => void) | undefined;

function show(reminder: NoticeReminder): void {
  const { title, body } = noticeText(reminder);
  const open = () => openLead?.(reminder.leadId);
  try {
    const notification = new Notification(title, { body, tag: reminder.id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      open();
    };
    shown.set(reminder.id, notification);
  } catch {
    // A phone's browser lets no page show one.
    showToast({
      tone: 'info',
      message: title,
      action: { label: translate('reminders.openLead'), onPress: open },
    });
  }
}

function showWhenDue(reminder: NoticeReminder): void {
  const wait = Date.parse(reminder.dueAt) - Date.now();
  timers.delete(reminder.id);
  if (wait <= 0) show(reminder);
  else
    timers.set(
      reminder.id,
      setTimeout(() => showWhenDue(reminder), Math.min(wait, LONGEST_TIMER_MS))
    );
}

function withdraw(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
  shown.get(id)?.close();
  shown.delete(id);
}

/** The browser's notifications, for as long as the app is open in a tab. */
export const notifier: Notifier = {
  async register({ askedByMember } = {}) {
    // Browsers punish a site that asks before it is asked to.
    if (isSupported && askedByMember) await Notification.requestPermission();
    return null;
  },
  schedule(reminder) {
    withdraw(reminder.id);
    showWhenDue(reminder);
    return Promise.resolve();
  },
  cancel(id) {
    withdraw(id);
    return Promise.resolve();
  },
  cancelAll() {
    [...timers.keys(), ...shown.keys()].forEach(withdraw);
    return Promise.resolve();
  },
  scheduledIds: () => Promise.resolve([...timers.keys()]),
  permission: () => Promise.resolve(isSupported ? PERMISSIONS[Notification.permission] : 'denied'),
  onOpen(listener) {
    openLead = listener;
    return () => {
      openLead = undefined;
    };
  },
};
