import type { FieldValues } from 'react-hook-form';

import { PasswordField, type FieldProps } from '@/components/auth/accountFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { BottomSheet, ConfirmSheet } from '@/components/common';
import { useAccountDeletion, useHasPassword, usePasswordChange } from '@/hooks/settings/useProfile';
import { useWords } from '@/i18n';

interface AccountSheetProps {
  onClose: () => void;
}

/** An account that has only ever used Google or Apple has none to ask for. */
function CurrentPassword<Values extends FieldValues>(field: FieldProps<Values>) {
  const { t } = useWords();
  if (!useHasPassword()) return null;
  return <PasswordField variant="current" label={t('settings.currentPassword')} {...field} />;
}

export function PasswordSheet({ onClose }: AccountSheetProps) {
  const { t } = useWords();
  const form = usePasswordChange(onClose);
  return (
    <BottomSheet
      visible
      title={t('settings.changePassword')}
      message={t('auth.resetMessage')}
      dirty={form.unsaved}
      onClose={onClose}
    >
      <CurrentPassword control={form.control} name="currentPassword" />
      <PasswordField
        control={form.control}
        name="password"
        variant="new"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </BottomSheet>
  );
}

export function DeleteAccountSheet({ onClose }: AccountSheetProps) {
  const { t } = useWords();
  const form = useAccountDeletion();
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('settings.deleteAccount')}
      message={t('settings.deleteAccountMessage')}
      confirmLabel={t('settings.delete')}
      busy={form.busy}
      error={form.failure}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <CurrentPassword control={form.control} name="currentPassword" />
    </ConfirmSheet>
  );
}
