import type { Reminder } from '@clinic-crm/core/model';

import { translate } from '@/i18n';

/** All that a notification knows. A lock screen is public, so it holds no name and no exam. */
export type NoticeReminder = Pick<Reminder, 'id' | 'leadId' | 'kind' | 'dueAt'>;

export type NoticePermission = 'granted' | 'denied' | 'undecided';

export interface Notifier {
  /** Asks for permission where the platform lets us. Gives the device's push token, if it has one. */
  register: (options?: { askedByMember?: boolean }) => Promise<string | null>;
  /** Replaces any notification of the same reminder. One that is already due shows at once. */
  schedule: (reminder: NoticeReminder) => Promise<void>;
  /** Also takes it off the screen if it has been shown. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  permission: () => Promise<NoticePermission>;
  /** Missing where an app cannot open them. */
  openSettings?: () => Promise<void>;
  /** Hears of taps, including the one that started the app. Returns what stops it. */
  onOpen: (listener: (leadId: string) => void) => () => void;
}

export const noticeText = ({ kind }: NoticeReminder) => ({
  title: translate(
    kind === 'appointment' ? 'reminders.noticeAppointment' : 'reminders.noticeFollowUp'
  ),
  body: translate('reminders.noticeBody'),
});
