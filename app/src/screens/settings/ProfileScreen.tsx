import { useState } from 'react';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormText, LeaveGuard, ListRow, Panel } from '@/components/common';
import { DeleteAccountSheet, PasswordSheet } from '@/components/settings/accountSheets';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useProfile } from '@/hooks/settings/useProfile';
import { useWords } from '@/i18n';

export function ProfileScreen() {
  const { t, terms } = useWords();
  const { me, nameForm, signOut } = useProfile();
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <SettingsPage title={t('settings.profile')} subtitle={`${terms.role[me.role]} · ${me.email}`}>
      <FormText
        control={nameForm.control}
        name="name"
        label={t('settings.name')}
        autoComplete="name"
        onSubmitEditing={nameForm.submit}
      />
      <SubmitButton label={t('common.save')} form={nameForm} />
      <Panel variant="list">
        <ListRow
          icon="key-outline"
          title={t('settings.changePassword')}
          onPress={() => setSheet('password')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('auth.signOut')}
          detail={t('settings.signOutHint')}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => setSheet('delete')}
        />
      </Panel>
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
      <LeaveGuard when={nameForm.unsaved} />
    </SettingsPage>
  );
}
