import { StyleSheet, View } from 'react-native';

import { ChipRow, FilterPicker } from '@/components/common';
import { useLeadOptions } from '@/hooks/leads/useLeadOptions';
import { useWords } from '@/i18n';
import type { BoardFilters } from '@/services/replica/boardQueries';
import { space } from '@/theme';

interface BoardFilterRowProps {
  filters: BoardFilters;
  onChange: (change: Partial<BoardFilters>) => void;
}

export function BoardFilterRow({ filters, onChange }: BoardFilterRowProps) {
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
          onChange={ownerId => onChange({ ownerId })}
        />
        <FilterPicker
          label={t('leads.source')}
          allLabel={t('funnel.allSources')}
          options={sources}
          value={filters.source}
          onChange={source => onChange({ source })}
        />
        <FilterPicker
          label={t('funnel.exam')}
          allLabel={t('funnel.allExams')}
          options={exams}
          value={filters.examId}
          onChange={examId => onChange({ examId })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.gutter } });
