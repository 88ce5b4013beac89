import type { LeadFilters } from '@clinic-crm/core/dashboard';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Icon, Tappable } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, TOUCH_TARGET } from '@/theme';

import type { SectionProps } from './sectionProps';

interface ImportedNoticeProps extends Pick<SectionProps, 'onOpen'> {
  count: number;
  filters: LeadFilters;
  onChange: (filters: LeadFilters) => void;
}

/** An imported base can dwarf a period's real arrivals, so it is one tap to leave it out. */
export function ImportedNotice({ count, filters, onChange, onOpen }: ImportedNoticeProps) {
  const { t, plural } = useFigureWords();
  const isLeftOut = filters.imported === false;
  if (count === 0 && !isLeftOut) return null;

  return (
    <View style={styles.notice}>
      <Icon name="download-outline" size={18} tone="muted" />
      {isLeftOut ? (
        <View style={styles.text}>
          <AppText tone="muted">{t('dashboard.importedLeftOut')}</AppText>
        </View>
      ) : (
        <Tappable role="button" onPress={() => onOpen('imported')} style={styles.text}>
          <AppText tone="muted">{t('dashboard.imported', plural(count))}</AppText>
        </Tappable>
      )}
      <ActionButton
        variant="plain"
        size="small"
        label={t(isLeftOut ? 'dashboard.include' : 'dashboard.leaveOut')}
        onPress={() => onChange({ ...filters, imported: isLeftOut ? undefined : false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  text: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
