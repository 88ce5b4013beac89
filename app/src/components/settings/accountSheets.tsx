import { PasswordField } from '@/components/auth/accountFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { BottomSheet, ConfirmSheet } from '@/components/common';
import { useAccountDeletion, useHasPassword, usePasswordChange } from '@/hooks/settings/useProfile';
import { useWords } from '@/i18n';

interface AccountSheetProps {
  onClose: () => void;
}

export function PasswordSheet({ onClose }: AccountSheetProps) {
  const { t } = useWords();
  const hasPassword = useHasPassword();
  const form = usePasswordChange(onClose);
  return (
    <BottomSheet
      visible
      title={t('settings.changePassword')}
      message={t('auth.resetMessage')}
      dirty={form.unsaved}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          variant="current"
          label={t('settings.currentPassword')}
        />
      )}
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
  const hasPassword = useHasPassword();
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
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          variant="current"
          label={t('settings.currentPassword')}
        />
      )}
    </ConfirmSheet>
  );
}
