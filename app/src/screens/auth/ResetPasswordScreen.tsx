import { PasswordField } from '@/components/auth/accountFields';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import type { ScreenProps } from '@/constants/routes';
import { usePasswordReset } from '@/hooks/auth/usePasswordReset';
import { useWords } from '@/i18n';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useWords();
  const form = usePasswordReset(route.params?.code ?? '');
  return (
    <AuthFrame icon="key" title={t('auth.resetTitle')} message={t('auth.resetMessage')}>
      <PasswordField
        control={form.control}
        name="password"
        variant="new"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.resetSubmit')} form={form} />
      <LeaveLink />
    </AuthFrame>
  );
}
