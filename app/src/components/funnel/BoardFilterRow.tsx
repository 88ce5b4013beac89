import { StyleSheet, View } from 'react-native';

import { ChipRow, FilterPicker } from '@/components/common';
import { useBoardFilters } from '@/hooks/funnel/useBoardFilters';
import { useLeadOptions } from '@/hooks/leads/useLeadOptions';
import { useWords } from '@/i18n';
import { space } from '@/theme';

export function BoardFilterRow() {
  const { filters, filter } = useBoardFilters();
  const { t } = useWords();
  const { members, sources, exams } = useLeadOptions();
  return (
    <View style={styles.row}>
      <ChipRow>
        <FilterPicker
          label={t('leads.owner')}
          allLabel={t('funnel.allOwners')}
          options={members}
          value={filters.ownerId}
          onChange={ownerId => filter({ ownerId })}
        />
        <FilterPicker
          label={t('leads.source')}
          allLabel={t('funnel.allSources')}
          options={sources}
          value={filters.source}
          onChange={source => filter({ source })}
        />
        <FilterPicker
          label={t('funnel.exam')}
          allLabel={t('funnel.allExams')}
          options={exams}
          value={filters.examId}
          onChange={examId => filter({ examId })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.gutter } });
