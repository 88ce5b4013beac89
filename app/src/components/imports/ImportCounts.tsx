import type { ImportResult } from '@clinic-crm/core/imports';
import { StyleSheet, View } from 'react-native';

import { AppText, Panel } from '@/components/common';
import { useWords } from '@/i18n';
import { space } from '@/theme';

/** What importing the whole file would do. */
export function ImportCounts({ result }: { result: ImportResult }) {
  const { t, language } = useWords();
  const figures = [
    { label: t('imports.willCreate'), count: result.createdCount, tone: 'accent' },
    { label: t('imports.willSkip'), count: result.skippedCount, tone: 'warning' },
    { label: t('imports.willFail'), count: result.errors.length, tone: 'danger' },
  ] as const;
  return (
    <Panel style={styles.row}>
      {figures.map(({ label, count, tone }) => (
        <View
          key={tone}
          accessible
          role="group"
          aria-label={`${count} ${label}`}
          style={styles.figure}
        >
          <AppText variant="figure" tone={count > 0 ? tone : 'muted'}>
            {count.toLocaleString(language)}
          </AppText>
          <AppText tone="muted" center>
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  figure: { flex: 1, alignItems: 'center' },
});
