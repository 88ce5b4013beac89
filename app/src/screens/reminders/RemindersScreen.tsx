import { useCallback } from 'react';

import {
  FailureMessage,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { NoticeBanner } from '@/components/reminders/NoticeBanner';
import { ReminderList } from '@/components/reminders/ReminderList';
import { SyncStatusLine } from '@/components/sync';
import type { ScreenProps } from '@/constants/routes';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useWords } from '@/i18n';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useWords();
  const reminders = useReminders();
  const openLead = useCallback(
    ({ leadId }: { leadId: string }) => navigation.navigate('LeadDetail', { leadId }),
    [navigation]
  );

  return (
    <ScreenFrame title={t('shell.tabReminders')} subtitle={<SyncStatusLine />}>
      {reminders.sections ? (
        <ReminderList
          sections={reminders.sections}
          timeZone={reminders.timeZone}
          header={<NoticeBanner />}
          empty={
            <StateMessage
              icon="alarm-outline"
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
              action={{
                label: t('reminders.openLeads'),
                onPress: () => navigation.navigate('LeadsTab'),
              }}
            />
          }
          onOpen={openLead}
          onComplete={reminders.complete}
          onSnooze={reminders.snooze}
          onShowMore={reminders.showMore}
          onRefresh={reminders.refresh}
        />
      ) : (
        <ScreenScroll>
          {reminders.hasFailed ? <FailureMessage onRetry={reminders.reload} /> : <SkeletonList />}
        </ScreenScroll>
      )}
    </ScreenFrame>
  );
}
