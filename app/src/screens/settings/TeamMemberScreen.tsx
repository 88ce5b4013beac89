import { ROLES, type Member } from '@clinic-crm/core/model';
import { useState } from 'react';

import { FailureBanner } from '@/components/auth/SubmitButton';
import {
  ActionButton,
  AppText,
  Banner,
  BottomSheet,
  ChoiceRow,
  ConfirmSheet,
  SegmentedControl,
  StateMessage,
} from '@/components/common';
import { LinkSharing } from '@/components/settings/LinkSharing';
import { SettingsPage } from '@/components/settings/SettingsPage';
import type { ScreenProps } from '@/constants/routes';
import { useDeactivation, useTeamMember } from '@/hooks/settings/useTeam';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

export function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>) {
  const { t } = useWords();
  const member = useDirectory().members.find(({ id }) => id === route.params.memberId);
  return (
    <SettingsPage title={member?.name ?? t('settings.team')} subtitle={member?.email}>
      {member ? (
        <MemberActions member={member} />
      ) : (
        <StateMessage icon="person-outline" title={t('settings.noSuchMember')} />
      )}
    </SettingsPage>
  );
}

function MemberActions({ member }: { member: Member }) {
  const { t, terms } = useWords();
  const { change, resetLink, isMe, isLastAdmin } = useTeamMember(member);
  const [deactivating, setDeactivating] = useState(false);

  if (isLastAdmin) return <Banner message={t('settings.onlyAdmin')} />;
  if (!member.active) {
    return (
      <>
        <Banner message={t('settings.isDeactivated')} />
        <FailureBanner message={change.failure} />
        {/* A deleted account leaves no email, and nobody to bring back. */}
        {member.email !== '' && (
          <ActionButton
            label={t('settings.reactivate')}
            busy={change.busy}
            onPress={() => change.run({ active: true })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('settings.role')}
        showLabel
        options={ROLES.map(value => ({ value, label: terms.role[value] }))}
        value={member.role}
        onChange={role => change.run({ role })}
      />
      <AppText tone="muted">{t('settings.roleHint')}</AppText>
      <FailureBanner message={change.failure ?? resetLink.failure} />
      {!isMe && (
        <>
          <ActionButton
            variant="secondary"
            icon="key-outline"
            label={t('settings.resetLink')}
            busy={resetLink.busy}
            onPress={() => resetLink.run()}
          />
          <ActionButton
            variant="danger"
            label={t('settings.deactivate')}
            onPress={() => setDeactivating(true)}
          />
        </>
      )}
      {resetLink.result && (
        <BottomSheet visible title={t('settings.resetLink')} onClose={resetLink.reset}>
          <LinkSharing variant="reset" link={resetLink.result} email={member.email} />
        </BottomSheet>
      )}
      {deactivating && <DeactivationSheet member={member} onClose={() => setDeactivating(false)} />}
    </>
  );
}

function DeactivationSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useWords();
  const { successors, successorId, chooseSuccessor, deactivate } = useDeactivation(member, onClose);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('settings.deactivateTitle', { name: member.name })}
      message={t('settings.deactivateMessage')}
      confirmLabel={t('settings.deactivate')}
      busy={deactivate.busy}
      error={deactivate.failure}
      onConfirm={() => deactivate.run()}
      onClose={onClose}
    >
      {successors.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          kind="radio"
          label={name}
          checked={id === successorId}
          onPress={() => chooseSuccessor(id)}
        />
      ))}
    </ConfirmSheet>
  );
}
