import { describeProblem } from '@clinic-crm/core/problems';
import { problemOf } from '@clinic-crm/core/schemas';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useWords } from '@/i18n';

import { Chip, ChipRow } from './Chip';
import { FieldFrame } from './FieldFrame';
import type { IconName } from './Icon';
import type { Option } from './OptionSheet';
import { PickerField, SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { DayField, MomentField } from './TimeFields';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Choices {
  options: readonly (Option<string> & { icon?: IconName })[];
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

/** A form's field with its error in words. An error of type `worded` is already translated. */
function useBoundField<V extends FieldValues, O>({ control, name, label, hint }: Bound<V, O>) {
  const { language } = useWords();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const message =
    error?.type === 'worded' ? error.message : error && describeProblem(problemOf(error), language);
  return { field, labels: { label, hint, error: message } };
}

export function FormText<V extends FieldValues, O>(props: Bound<V, O> & TextFieldProps) {
  const { control, name, ...input } = props;
  const { field, labels } = useBoundField(props);
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...input}
      {...labels}
      ref={ref}
      value={textOf(value)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormSelect<V extends FieldValues, O>(props: Bound<V, O> & Choices) {
  const { field, labels } = useBoundField(props);
  return (
    <SelectField
      {...labels}
      options={props.options}
      value={textOf(field.value)}
      onChange={field.onChange}
    />
  );
}

export function FormMultiSelect<V extends FieldValues, O>(props: Bound<V, O> & Choices) {
  const { field, labels } = useBoundField(props);
  const value: unknown = field.value;
  const selected = Array.isArray(value) ? value.map(textOf) : [];
  const toggle = (picked: string) =>
    field.onChange(
      selected.includes(picked) ? selected.filter(each => each !== picked) : [...selected, picked]
    );
  return (
    <PickerField {...labels} multiple options={props.options} selected={selected} onPick={toggle} />
  );
}

export function FormChips<V extends FieldValues, O>(props: Bound<V, O> & Choices) {
  const { field, labels } = useBoundField(props);
  return (
    <FieldFrame {...labels}>
      <View role="radiogroup" aria-label={labels.label}>
        <ChipRow wrap>
          {props.options.map(({ value, label, icon }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              icon={icon}
              selected={value === textOf(field.value)}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}

export function FormDay<V extends FieldValues, O>(props: Bound<V, O>) {
  const { field, labels } = useBoundField(props);
  return <DayField {...labels} value={textOf(field.value)} onChange={field.onChange} />;
}

export function FormMoment<V extends FieldValues, O>(props: Bound<V, O> & { timeZone: string }) {
  const { field, labels } = useBoundField(props);
  return (
    <MomentField
      {...labels}
      timeZone={props.timeZone}
      value={textOf(field.value) || undefined}
      // The form would read undefined as "back to the default value".
      onChange={at => field.onChange(at ?? null)}
    />
  );
}
