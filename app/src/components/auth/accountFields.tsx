import { PASSWORD_LENGTH } from '@clinic-crm/core/accounts';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';

import { FormSelect, FormText } from '@/components/common';
import { BRAZIL_TIME_ZONES } from '@/constants/timeZones';
import { useWords } from '@/i18n';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & { autoComplete?: 'off' }
) {
  const { t } = useWords();
  return (
    <FormText
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  variant: 'current' | 'new';
  label?: string;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  variant,
  label,
  ...field
}: PasswordFieldProps<Values>) {
  const { t } = useWords();
  return (
    <FormText
      label={label ?? t('auth.password')}
      hint={variant === 'new' ? t('auth.passwordHint', { min: PASSWORD_LENGTH.min }) : undefined}
      autoComplete={`${variant}-password`}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry
      {...field}
    />
  );
}

/** Brazil's zones, and beside them the device's and the one already chosen. */
export function TimeZoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useWords();
  const chosen = String(useWatch(props));
  const device = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zones = { [chosen]: chosen, [device]: device, ...BRAZIL_TIME_ZONES };
  const options = Object.entries(zones).map(([value, label]) => ({ value, label }));
  options.sort((one, other) => one.label.localeCompare(other.label));
  return <FormSelect label={t('auth.timeZone')} options={options} {...props} />;
}
