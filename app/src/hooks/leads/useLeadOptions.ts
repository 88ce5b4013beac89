import { SOURCES } from '@clinic-crm/core/model';
import { useMemo } from 'react';

import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

/** Those no longer in use go to the end. */
function asOptions<Row extends { id: string; name: string }>(
  rows: readonly Row[],
  isRetired: (row: Row) => boolean,
  retiredNote: string
) {
  return rows
    .map(row => ({
      value: row.id,
      label: row.name,
      retired: isRetired(row),
      detail: isRetired(row) ? retiredNote : undefined,
    }))
    .sort((one, other) => Number(one.retired) - Number(other.retired));
}

/** The clinic's members, sources and exams, as pickers list them. */
export function useLeadOptions() {
  const { members, exams } = useDirectory();
  const { t, terms } = useWords();
  return useMemo(
    () => ({
      members: asOptions(members, ({ active }) => !active, t('leads.deactivated')),
      exams: asOptions(exams, ({ archived }) => archived, t('leads.archived')),
      sources: SOURCES.map(source => ({ value: source, label: terms.source[source] })),
    }),
    [members, exams, t, terms]
  );
}
