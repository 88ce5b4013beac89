import type { ImportJob } from '@clinic-crm/core/imports';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner, listContent } from '@/components/common';
import { useWords } from '@/i18n';
import { space } from '@/theme';

import { RowCard } from './RowCard';

export function ImportSummary({ job }: { job: ImportJob }) {
  const { t } = useWords();
  const failed = job.errors.length;
  const counts = { created: job.createdCount, skipped: job.skippedCount, failed };
  return (
    <FlatList
      data={[...job.errors, ...job.skipped]}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <RowCard place={item} setback={item} />}
      contentContainerStyle={listContent}
      focusable
      ListHeaderComponent={
        <View style={styles.header}>
          <Banner
            tone="accent"
            icon="checkmark-circle"
            title={t('imports.finished')}
            message={t('imports.counts', counts)}
          />
          {failed > 0 && <Banner tone="info" message={t('imports.fixAndRepeat')} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.between } });
