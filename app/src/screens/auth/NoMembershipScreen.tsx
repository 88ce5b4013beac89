import { useState } from 'react';

import { AccessActions } from '@/components/auth/AccessActions';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { ActionButton } from '@/components/common';
import { DeleteAccountSheet } from '@/components/settings/accountSheets';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWords } from '@/i18n';

export function NoMembershipScreen() {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  const [deleting, setDeleting] = useState(false);
  return (
    <AuthFrame icon="people" title={t('auth.noMembership')} message={t('auth.noMembershipMessage')}>
      <AccessActions unchangedMessage={t('auth.stillNoMembership')}>
        <ActionButton
          variant="secondary"
          label={t('auth.haveInvite')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </AccessActions>
      <ActionButton
        variant="plain"
        label={t('settings.deleteAccount')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </AuthFrame>
  );
}
