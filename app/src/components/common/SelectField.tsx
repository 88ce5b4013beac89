import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '@/i18n';
import { space } from '@/theme';

import { AppText } from './AppText';
import { FieldFrame, useInputStyles, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Tappable } from './Tappable';

interface PickerFieldProps<T> extends FieldLabels {
  options: readonly Option<T>[];
  selected: readonly T[];
  onPick: (value: T) => void;
  multiple?: boolean;
}

/** A box that names what is chosen, and opens the options in a sheet. */
export function PickerField<T>({ label, error, hint, ...list }: PickerFieldProps<T>) {
  const { t } = useWords();
  const look = useInputStyles();
  const [open, setOpen] = useState(false);
  const chosen = list.selected
    .flatMap(value => list.options.find(option => option.value === value)?.label ?? [])
    .join(' · ');
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Tappable
        role="button"
        label={`${label}: ${chosen || t('common.choose')}`}
        onPress={() => setOpen(true)}
        style={[look.box, Boolean(error) && look.invalid]}
      >
        <AppText variant="body" tone={chosen ? 'text' : 'muted'} style={styles.value}>
          {chosen || t('common.choose')}
        </AppText>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Tappable>
      <OptionSheet visible={open} title={label} onClose={() => setOpen(false)} {...list} />
    </FieldFrame>
  );
}

interface SelectFieldProps<T> extends FieldLabels {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

export function SelectField<T>({ value, onChange, ...field }: SelectFieldProps<T>) {
  return <PickerField {...field} selected={value === undefined ? [] : [value]} onPick={onChange} />;
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.sm } });
