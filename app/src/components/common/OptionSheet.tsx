import { foldText } from '@clinic-crm/core/text';
import { useState } from 'react';
import { View } from 'react-native';

import { useWords } from '@/i18n';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import { SearchField } from './TextField';

const SEARCHABLE_FROM = 12;

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface OptionListProps<T> {
  title: string;
  options: readonly Option<T>[];
  selected: readonly T[];
  onPick: (value: T) => void;
  /** Stays open after a pick. */
  multiple?: boolean;
}

interface OptionSheetProps<T> extends OptionListProps<T> {
  visible: boolean;
  onClose: () => void;
}

export function OptionSheet<T>({ visible, onClose, onPick, ...list }: OptionSheetProps<T>) {
  const { t } = useWords();
  const pick = (value: T) => {
    if (!list.multiple) onClose();
    onPick(value);
  };
  return (
    <BottomSheet
      visible={visible}
      title={list.title}
      onClose={onClose}
      footer={list.multiple && <ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <OptionList {...list} onPick={pick} />
    </BottomSheet>
  );
}

function OptionList<T>({ title, options, selected, onPick, multiple }: OptionListProps<T>) {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const wanted = foldText(search);
  const shown = options.filter(({ label }) => foldText(label).includes(wanted));
  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {shown.length === 0 && <AppText tone="muted">{t('common.nothingFound')}</AppText>}
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={title}>
        {shown.map(({ value, label, detail }) => (
          <ChoiceRow
            key={String(value)}
            kind={multiple ? 'checkbox' : 'radio'}
            label={label}
            note={detail}
            checked={selected.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </View>
    </>
  );
}
