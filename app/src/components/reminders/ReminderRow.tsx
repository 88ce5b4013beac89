import type { ReminderGroup } from '@clinic-crm/core/reminders';
import { formatClock, formatMoment } from '@clinic-crm/core/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Panel, RoundButton, Tappable } from '@/components/common';
import { PendingMark } from '@/components/leads/LeadMarks';
import { useWords } from '@/i18n';
import type { ListedReminder } from '@/services/replica/reminderQueries';
import { space } from '@/theme';

import { SwipeActions } from './SwipeActions';

const KIND_ICONS = {
  follow_up: 'chatbubble-ellipses-outline',
  appointment: 'calendar-outline',
} as const;

interface ReminderRowProps {
  reminder: ListedReminder;
  group: ReminderGroup;
  timeZone: string;
  onOpen: (reminder: ListedReminder) => void;
  onComplete: (reminder: ListedReminder) => void;
  onSnooze: (reminder: ListedReminder) => void;
  setScrollEnabled: (enabled: boolean) => void;
}

export const ReminderRow = memo(function ReminderRow(props: ReminderRowProps) {
  const { reminder, group, timeZone, onOpen, onComplete, onSnooze, setScrollEnabled } = props;
  const { leadName: name, kind, dueAt, scheduledAt, pending } = reminder;
  const { t, language, terms } = useWords();
  const due =
    group === 'today' ? formatClock(dueAt, timeZone) : formatMoment(dueAt, timeZone, language);
  const dueTone = group === 'overdue' ? 'danger' : 'text';
  const subject =
    kind === 'appointment' && scheduledAt !== null
      ? t('reminders.appointmentAt', { moment: formatMoment(scheduledAt, timeZone, language) })
      : terms.reminder[kind];
  const complete = () => onComplete(reminder);
  const snooze = () => onSnooze(reminder);

  return (
    <SwipeActions onComplete={complete} onSnooze={snooze} setScrollEnabled={setScrollEnabled}>
      <Panel variant="list" style={styles.panel}>
        <View style={styles.content}>
          <Tappable role="button" onPress={() => onOpen(reminder)} style={styles.summary}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <View style={styles.line}>
              <Icon name={KIND_ICONS[kind]} size={14} tone="muted" />
              <AppText variant="caption" tone="muted" style={styles.subject}>
                {subject}
              </AppText>
            </View>
            <View style={[styles.line, styles.wrapping]}>
              <Icon name="notifications-outline" size={14} tone={dueTone} />
              <AppText variant="label" tone={dueTone}>
                {due}
              </AppText>
              {pending === 1 && <PendingMark />}
            </View>
          </Tappable>
          <RoundButton
            variant="plain"
            icon="alarm-outline"
            label={t('reminders.snoozeFor', { name })}
            onPress={snooze}
          />
          <RoundButton
            icon="checkmark"
            label={t('reminders.markDone', { name })}
            onPress={complete}
          />
        </View>
      </Panel>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  panel: { paddingRight: space.between },
  content: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 2, paddingVertical: space.between },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  subject: { flexShrink: 1 },
});
