import { EmailField, PasswordField, TimeZoneField } from '@/components/auth/accountFields';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormText } from '@/components/common';
import type { ScreenProps } from '@/constants/routes';
import { useFirstClinic } from '@/hooks/auth/useFirstClinic';
import { useWords } from '@/i18n';

export function SetupScreen({ route }: ScreenProps<'Setup'>) {
  const { t } = useWords();
  const form = useFirstClinic(route.params?.code ?? '');
  const { control } = form;
  return (
    <AuthFrame icon="business" title={t('auth.setupTitle')} message={t('auth.setupMessage')}>
      <FormText control={control} name="name" label={t('auth.clinicName')} />
      <TimeZoneField control={control} name="timeZone" />
      <FormText
        control={control}
        name="admin.name"
        label={t('auth.yourName')}
        autoComplete="name"
      />
      <EmailField control={control} name="admin.email" />
      <PasswordField
        control={control}
        name="admin.password"
        variant="new"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.setupSubmit')} form={form} />
      <LeaveLink label={t('auth.haveAccount')} />
    </AuthFrame>
  );
}
