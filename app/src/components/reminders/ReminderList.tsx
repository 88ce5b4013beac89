import type { ReminderGroup } from '@clinic-crm/core/reminders';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ActionButton, KEEP_PLACE, SectionHeading, usePullToRefresh } from '@/components/common';
import type { ReminderSection } from '@/hooks/reminders/useReminders';
import { useWords } from '@/i18n';
import type { ListedReminder } from '@/services/replica/reminderQueries';
import { space, usePalette } from '@/theme';

import { ReminderRow } from './ReminderRow';

interface ReminderListProps {
  sections: ReminderSection[];
  timeZone: string;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (reminder: ListedReminder) => void;
  onComplete: (reminder: ListedReminder) => void;
  onSnooze: (reminder: ListedReminder) => void;
  onShowMore: (group: ReminderGroup) => void;
  onRefresh: () => Promise<void>;
}

export function ReminderList(props: ReminderListProps) {
  const { sections, header, empty, onShowMore, onRefresh, ...row } = props;
  const { t } = useWords();
  const palette = usePalette();
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const dots = { overdue: palette.danger, today: palette.accent, upcoming: palette.info };

  return (
    <SectionList
      sections={sections}
      initialNumToRender={9}
      scrollEnabled={scrollEnabled}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      maintainVisibleContentPosition={KEEP_PLACE}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.inset}
      ListEmptyComponent={empty}
      renderSectionHeader={({ section: { key, count } }) => (
        <View style={[styles.inset, styles.heading]}>
          <SectionHeading title={t(`reminders.${key}`)} count={count} dotColor={dots[key]} />
        </View>
      )}
      renderSectionFooter={({ section: { key, count, data } }) =>
        count > data.length ? (
          <ActionButton
            variant="plain"
            size="small"
            label={t('reminders.showMore')}
            accessibilityLabel={`${t('reminders.showMore')}: ${t(`reminders.${key}`)}`}
            onPress={() => onShowMore(key)}
          />
        ) : null
      }
      renderItem={({ item, section }) => (
        <ReminderRow
          reminder={item}
          group={section.key}
          setScrollEnabled={setScrollEnabled}
          {...row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
  inset: { paddingHorizontal: space.gutter },
  heading: { paddingTop: space.between, paddingBottom: space.xs },
});
