import { EmailField, PasswordField } from '@/components/auth/accountFields';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { SocialButtons } from '@/components/auth/SocialButtons';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { ActionButton, AppText, TextField } from '@/components/common';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWords } from '@/i18n';

export function SignInScreen() {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  const { form, server } = useSignIn();
  return (
    <AuthFrame icon="funnel" title={t('auth.signIn')} message={t('auth.tagline')}>
      {server.editable && (
        <TextField
          label={t('auth.server')}
          placeholder={t('auth.serverExample')}
          value={server.value}
          error={server.error}
          onChangeText={server.onChange}
          onEndEditing={() => void server.apply()}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        variant="current"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.signIn')} form={form} />
      <SocialButtons />
      <ActionButton
        variant="plain"
        label={t('auth.haveInvite')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <AppText tone="muted" center>
        {t('auth.forgotPassword')}
      </AppText>
    </AuthFrame>
  );
}
