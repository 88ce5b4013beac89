import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface FilterPickerProps<T> {
  label: string;
  /** The choice that filters nothing out. */
  allLabel: string;
  /** What the chip says while nothing is chosen; `label` unless given. */
  idleLabel?: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T | null) => void;
}

export function FilterPicker<T>(props: FilterPickerProps<T>) {
  const { label, allLabel, idleLabel = label, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? idleLabel;
  return (
    <>
      <Chip
        opens
        label={shown}
        accessibilityLabel={shown === label ? label : `${label}: ${shown}`}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <OptionSheet<T | null>
        visible={open}
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        selected={[value]}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
