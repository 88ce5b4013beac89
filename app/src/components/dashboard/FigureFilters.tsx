import type { LeadFilters } from '@clinic-crm/core/dashboard';

import { ChipRow, FilterPicker } from '@/components/common';
import { useLeadOptions } from '@/hooks/leads/useLeadOptions';
import { useWords } from '@/i18n';

interface FigureFiltersProps {
  value: LeadFilters;
  onChange: (filters: LeadFilters) => void;
  /** For those who may see only their own figures. */
  withoutMember?: boolean;
}

export function FigureFilters({ value, onChange, withoutMember }: FigureFiltersProps) {
  const { t } = useWords();
  const { members, sources, exams } = useLeadOptions();
  return (
    <ChipRow>
      {!withoutMember && (
        <FilterPicker
          label={t('dashboard.member')}
          allLabel={t('dashboard.wholeClinic')}
          idleLabel={t('dashboard.wholeClinic')}
          options={members}
          value={value.ownerId ?? null}
          onChange={ownerId => onChange({ ...value, ownerId: ownerId ?? undefined })}
        />
      )}
      <FilterPicker
        label={t('dashboard.source')}
        allLabel={t('dashboard.allSources')}
        options={sources}
        value={value.source ?? null}
        onChange={source => onChange({ ...value, source: source ?? undefined })}
      />
      <FilterPicker
        label={t('dashboard.exam')}
        allLabel={t('dashboard.allExams')}
        options={exams}
        value={value.examId ?? null}
        onChange={examId => onChange({ ...value, examId: examId ?? undefined })}
      />
    </ChipRow>
  );
}
