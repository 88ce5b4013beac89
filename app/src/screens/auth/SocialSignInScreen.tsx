import { EmailField, PasswordField } from '@/components/auth/accountFields';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { AppText, Banner, SkeletonList } from '@/components/common';
import type { ScreenProps } from '@/constants/routes';
import { useSocialReturn } from '@/hooks/auth/useSocialSignIn';
import { useWords } from '@/i18n';

export function SocialSignInScreen({ route }: ScreenProps<'SocialSignIn'>) {
  const { t } = useWords();
  const { needsProof, failure, form } = useSocialReturn(route.params?.code);
  if (!needsProof) {
    return (
      <AuthFrame icon="log-in" title={t('auth.signIn')}>
        {failure === undefined ? (
          <SkeletonList count={2} />
        ) : (
          <Banner tone="danger" message={failure} />
        )}
        <LeaveLink />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame icon="link" title={t('auth.linkTitle')} message={t('auth.linkMessage')}>
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        variant="current"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.linkSubmit')} form={form} />
      <AppText tone="muted" center>
        {t('auth.linkNoAccount')}
      </AppText>
      <LeaveLink />
    </AuthFrame>
  );
}
