import { PasswordField } from '@/components/auth/accountFields';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SocialButtons } from '@/components/auth/SocialButtons';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Banner, FormText, ListRow, Panel, SkeletonList } from '@/components/common';
import type { ScreenProps } from '@/constants/routes';
import { useInvite, usePastedInvite } from '@/hooks/auth/useInvite';
import { useWords } from '@/i18n';
import { ApiFailure, describeError } from '@/services/api';

export function AcceptInviteScreen({ route, navigation }: ScreenProps<'AcceptInvite'>) {
  const { t } = useWords();
  const code = route.params?.code;
  return (
    <AuthFrame icon="mail-open" title={t('auth.acceptInvite')}>
      {code ? (
        <InviteForm code={code} />
      ) : (
        <PasteForm onCode={pasted => navigation.setParams({ code: pasted })} />
      )}
      <LeaveLink />
    </AuthFrame>
  );
}

function PasteForm({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useWords();
  const form = usePastedInvite(onCode);
  return (
    <>
      <FormText
        control={form.control}
        name="code"
        label={t('auth.inviteLink')}
        hint={t('auth.inviteLinkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.continue')} form={form} />
    </>
  );
}

function InviteForm({ code }: { code: string }) {
  const { t, terms } = useWords();
  const { preview, form } = useInvite(code);
  if (preview.isPending) return <SkeletonList count={2} />;
  if (preview.isError) {
    const isDead = preview.error instanceof ApiFailure && preview.error.status === 400;
    const retry = { label: t('common.retry'), onPress: () => void preview.refetch() };
    return (
      <Banner
        tone="danger"
        message={describeError(preview.error)}
        action={isDead ? undefined : retry}
      />
    );
  }

  const { clinicName, email, role, hasAccount } = preview.data;
  return (
    <>
      <Panel variant="list">
        <ListRow icon="business-outline" title={clinicName} detail={terms.role[role]} />
        <ListRow icon="mail-outline" title={email} />
      </Panel>
      {hasAccount && <Banner message={t('auth.inviteHasAccount')} />}
      <PasswordField
        control={form.control}
        name="password"
        variant={hasAccount ? 'current' : 'new'}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.join')} form={form} />
      <SocialButtons inviteCode={code} />
    </>
  );
}
