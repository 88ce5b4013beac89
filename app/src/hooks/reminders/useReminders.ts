import {
  REMINDER_GROUPS,
  reminderRanges,
  snoozedUntil,
  type ReminderGroup,
} from '@clinic-crm/core/reminders';
import type { ReminderChanges } from '@clinic-crm/core/schemas';
import { formatMoment } from '@clinic-crm/core/time';
import { useCallback, useState } from 'react';

import { useDirectory, useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { useToday } from '@/hooks/time/useToday';
import { useWords } from '@/i18n';
import { describeError } from '@/services/api';
import {
  countOpenReminders,
  listOpenReminders,
  type ListedReminder,
} from '@/services/replica/reminderQueries';
import { haptics } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

/** A long Overdue must not push Today out of reach, so each group starts short. */
const FIRST_ROWS = { overdue: 5, today: 50, upcoming: 20 };
const MORE_ROWS = 50;

export interface ReminderSection {
  key: ReminderGroup;
  count: number;
  data: ListedReminder[];
}

/** The member's own open reminders, by group. Empty groups are left out. */
function useReminderSections(limits: typeof FIRST_ROWS) {
  const { clinic, me } = useDirectory();
  const today = useToday();
  return useReplicaQuery(
    ['reminders', today, clinic.timeZone, limits],
    async db => {
      const ranges = reminderRanges(today, clinic.timeZone);
      const sections: ReminderSection[] = [];
      for (const key of REMINDER_GROUPS) {
        const page = { limit: limits[key], latestFirst: key === 'overdue' };
        const data = await listOpenReminders(db, me.id, ranges[key], page);
        const count =
          data.length < page.limit ? data.length : await countOpenReminders(db, me.id, ranges[key]);
        if (count > 0) sections.push({ key, count, data });
      }
      return sections;
    },
    { keepPrevious: true, ignoresHistory: true }
  );
}

export function useReminders() {
  const engine = useSyncEngine();
  const { clinic } = useDirectory();
  const [limits, setLimits] = useState(FIRST_ROWS);
  const query = useReminderSections(limits);

  return {
    sections: query.data,
    hasFailed: query.isError,
    reload: query.refetch,
    refresh: () => engine.syncNow(),
    timeZone: clinic.timeZone,
    showMore: (group: ReminderGroup) =>
      setLimits({ ...limits, [group]: limits[group] + MORE_ROWS }),
    ...useReminderActions(clinic.timeZone),
  };
}

/** How many are overdue or due today. It shares the tab's query, so the tab opens with its rows. */
export function useDueReminderCount(): number {
  const { data = [] } = useReminderSections(FIRST_ROWS);
  return data.reduce((sum, { key, count }) => (key === 'upcoming' ? sum : sum + count), 0);
}

function useReminderActions(timeZone: string) {
  const engine = useSyncEngine();
  const { t, language } = useWords();

  const change = useCallback(
    (reminder: ListedReminder, changes: ReminderChanges, message: string) => {
      const { id: reminderId, leadId, dueAt } = reminder;
      const submit = (fields: ReminderChanges) =>
        engine.submit({ type: 'editReminder', leadId, reminderId, changes: fields });
      const fail = (error: unknown) => showToast({ tone: 'error', message: describeError(error) });
      const undo = () => submit(changes.status ? { status: 'open' } : { dueAt }).catch(fail);

      haptics.tap();
      submit(changes).then(
        () => showToast({ message, action: { label: t('leads.undo'), onPress: undo } }),
        fail
      );
    },
    [engine, t]
  );

  const complete = useCallback(
    (reminder: ListedReminder) => change(reminder, { status: 'done' }, t('reminders.markedDone')),
    [change, t]
  );
  const snooze = useCallback(
    (reminder: ListedReminder) => {
      const dueAt = snoozedUntil(reminder.dueAt, engine.now(), timeZone);
      const moment = formatMoment(dueAt, timeZone, language);
      change(reminder, { dueAt }, t('reminders.snoozedUntil', { moment }));
    },
    [change, engine, language, t, timeZone]
  );
  return { complete, snooze };
}
