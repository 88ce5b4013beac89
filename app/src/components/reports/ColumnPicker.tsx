import { COLUMN_TITLES } from '@clinic-crm/core/reports';
import { useState } from 'react';

import { ListRow, OptionSheet } from '@/components/common';
import type { ColumnChoice } from '@/hooks/reports/useColumnChoice';
import { useWords } from '@/i18n';

export function ColumnPicker({ all, chosen, toggle }: ColumnChoice) {
  const { t, language } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="grid-outline"
        title={t('reports.columns')}
        value={t('reports.columnsChosen', { chosen: chosen.length, all: all.length })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        multiple
        visible={isOpen}
        title={t('reports.columns')}
        options={all.map(column => ({ value: column, label: COLUMN_TITLES[language][column] }))}
        selected={chosen}
        onPick={toggle}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
