import { Banner } from '@/components/common';
import { registerForNotices, useNoticePermission } from '@/hooks/reminders/useNoticePermission';
import { useWords } from '@/i18n';
import { notifier } from '@/services/notifications';

/** Says when this device will not ring, with the way to change that. */
export function NoticeBanner() {
  const { t } = useWords();
  const permission = useNoticePermission();
  if (permission === undefined || permission === 'granted') return null;

  const { openSettings } = notifier;
  const action =
    permission === 'undecided'
      ? { label: t('reminders.turnOn'), onPress: () => registerForNotices({ askedByMember: true }) }
      : openSettings && { label: t('reminders.openSettings'), onPress: openSettings };
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.offTitle')}
      message={t(action ? 'reminders.offMessage' : 'reminders.offInBrowser')}
      action={action}
    />
  );
}
