import { ROLES } from '@clinic-crm/core/model';

import { EmailField } from '@/components/auth/accountFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { AppText, FormChips, FormText, LeaveGuard } from '@/components/common';
import { LinkSharing } from '@/components/settings/LinkSharing';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useNewInvite } from '@/hooks/settings/useTeam';
import { useWords } from '@/i18n';

export function InviteScreen() {
  const { t, terms } = useWords();
  const { form, sent } = useNewInvite();
  if (sent) {
    return (
      <SettingsPage title={t('settings.inviteReady')}>
        <LinkSharing variant="invite" {...sent} />
      </SettingsPage>
    );
  }
  return (
    <SettingsPage title={t('settings.invite')}>
      <FormText control={form.control} name="name" label={t('settings.name')} />
      <EmailField control={form.control} name="email" autoComplete="off" />
      <FormChips
        control={form.control}
        name="role"
        label={t('settings.role')}
        options={ROLES.map(value => ({ value, label: terms.role[value] }))}
      />
      <AppText tone="muted">{t('settings.roleHint')}</AppText>
      <SubmitButton label={t('settings.createInvite')} form={form} />
      <LeaveGuard when={form.unsaved} />
    </SettingsPage>
  );
}
